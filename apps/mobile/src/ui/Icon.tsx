import { memo } from "react";
import { View } from "react-native";
import { colors, type ColorName } from "../theme";
import type { LucideIcon } from "./icons";

interface Props {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(function Icon({ icon: Shape, size = 20, color = "black", filled }: Props) {
  return (
    <View aria-hidden>
      <Shape size={size} color={colors[color]} fill={filled ? colors[color] : "none"} />
    </View>
  );
});
