import { createContext } from "react";

/** True inside a busy page or dialog, where a change could no longer affect what is being sent. */
export const Locked = createContext(false);
