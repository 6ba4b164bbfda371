import { createNavigationContainerRef } from "@react-navigation/native";

/** For notices, which stand outside the navigator. */
export const navigationRef = createNavigationContainerRef();
