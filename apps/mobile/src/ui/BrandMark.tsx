import Svg, { Circle, Path, Rect } from "react-native-svg";
import { colors } from "../theme";

/** A road from one stop to another. The app's icon is the same drawing. */
export function BrandMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={colors.primary} />
      <Path
        d="M19 45h20a6.5 6.5 0 0 0 0-13H25a6.5 6.5 0 0 1 0-13h20"
        stroke={colors.white}
        strokeWidth={4.5}
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={19} cy={45} r={5.5} fill={colors.white} />
      <Circle cx={45} cy={19} r={5.5} fill={colors.white} />
    </Svg>
  );
}
