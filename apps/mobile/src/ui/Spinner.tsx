import { ActivityIndicator } from "react-native";
import { colors, type ColorName } from "../theme";

export function Spinner({ label, color = "muted" }: { label: string; color?: ColorName }) {
  return <ActivityIndicator aria-label={label} color={colors[color]} />;
}
