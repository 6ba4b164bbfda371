import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { colors } from "../theme";

const STREETS =
  "M-80 40H520M-80 130H520M-80 220H520M-80 310H520M-80 400H520M10-80V560M100-80V560M190-80V560M280-80V560M370-80V560";
const AVENUES = "M-80 265C60 265 120 85 520 85M235-80V560";
const TRIP = "M100 355V238q0-18 18-18h144q18 0 18-18V110";

const Spot = ({ x, y, color }: { x: number; y: number; color: string }) => (
  <Circle cx={x} cy={y} r={10} fill={color} stroke={colors.white} strokeWidth={4} />
);

/** A town at night with one trip under way. */
export function WelcomeArt() {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 460"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      <Defs>
        <LinearGradient id="dusk" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.backdrop} stopOpacity={0.8} />
          <Stop offset={0.3} stopColor={colors.backdrop} stopOpacity={0} />
          <Stop offset={0.75} stopColor={colors.backdrop} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.backdrop} />
        </LinearGradient>
      </Defs>
      <G transform="rotate(14 195 230)" fill="none" strokeLinecap="round">
        <Path d={STREETS} stroke={colors.white} strokeOpacity={0.09} strokeWidth={7} />
        <Path d={AVENUES} stroke={colors.white} strokeOpacity={0.06} strokeWidth={2} />
        <Path d={TRIP} stroke={colors.primary} strokeWidth={7} />
        <Spot x={100} y={355} color={colors.success} />
        <Spot x={280} y={110} color={colors.primary} />
        <Circle cx={190} cy={220} r={26} fill={colors.info} fillOpacity={0.3} />
        <Spot x={190} y={220} color={colors.info} />
      </G>
      <Rect width={390} height={460} fill="url(#dusk)" />
    </Svg>
  );
}
