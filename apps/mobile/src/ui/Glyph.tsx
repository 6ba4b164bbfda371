import { memo } from "react";
import { View } from "react-native";
import { colors, type ColorName } from "../theme";
import type { Icon } from "./icons";

interface Props {
  icon: Icon;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** A decorative icon, hidden from screen readers. */
export const Glyph = memo(function Glyph({
  icon: Shape,
  size = 20,
  color = "coal",
  filled,
}: Props) {
  return (
    <View aria-hidden>
      <Shape size={size} color={colors[color]} fill={filled ? colors[color] : "none"} />
    </View>
  );
});
