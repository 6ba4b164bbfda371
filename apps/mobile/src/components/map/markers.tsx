import type { Point } from "@ride-cargo/core";
import clsx from "clsx";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { colors, floating } from "../../theme";
import { MapMarker } from "./MapCanvas";
import { useGlide } from "./useGlide";

const STOPS = {
  pickup: { label: "Pickup", fill: "bg-success" },
  dropoff: { label: "Drop-off", fill: "bg-primary" },
} as const;

const Disc = ({ fill }: { fill: string }) => (
  <View style={floating} className={clsx("size-[22px] rounded-full border-4 border-white", fill)} />
);

export function StopMarker({ end, point }: { end: keyof typeof STOPS; point: Point }) {
  return (
    <MapMarker point={point} label={STOPS[end].label} layer={2} testID={`marker-${end}`}>
      <View className="p-2">
        <Disc fill={STOPS[end].fill} />
      </View>
    </MapMarker>
  );
}

export function PositionMarker({ point }: { point: Point }) {
  return (
    <MapMarker point={useGlide(point)} label="You" layer={3} testID="marker-moving">
      <View className="size-11 items-center justify-center rounded-full bg-info/20">
        <Disc fill="bg-info" />
      </View>
    </MapMarker>
  );
}

interface Heading {
  point: Point;
  heading: number;
}

/** The driver, on their own map. */
export function ArrowMarker({ point, heading }: Heading) {
  return (
    <MapMarker
      point={useGlide(point)}
      heading={heading}
      label="You"
      layer={3}
      testID="marker-moving"
    >
      <View className="p-2">
        <View
          style={floating}
          className="size-10 items-center justify-center rounded-full bg-white"
        >
          <Svg width={26} height={26} viewBox="0 0 26 26">
            <Path
              d="M13 2 22 22 13 17.5 4 22Z"
              fill={colors.info}
              stroke={colors.info}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </View>
    </MapMarker>
  );
}

/** The driver, on the customer's map: a vehicle from above, grey once its position is old. */
export function VehicleMarker({ point, heading, stale }: Heading & { stale: boolean }) {
  return (
    <MapMarker
      // A phone draws a marker's view only as it mounts.
      key={String(stale)}
      point={point}
      heading={heading}
      label={stale ? "Where your driver was last seen" : "Your driver"}
      layer={3}
      testID="marker-moving"
    >
      <View
        className={clsx(
          "size-12 items-center justify-center rounded-full",
          stale ? "border border-dashed border-muted" : "bg-info/20",
        )}
      >
        <Svg width={22} height={38} viewBox="0 0 22 38">
          <Rect
            x={1}
            y={1}
            width={20}
            height={36}
            rx={7}
            fill={stale ? colors.muted : colors.info}
            stroke={colors.white}
            strokeWidth={2}
          />
          <Path
            d="M5 11Q11 8 17 11L16 16H6ZM6 27H16L16.5 30.5Q11 32 5.5 30.5Z"
            fill={colors.white}
          />
        </Svg>
      </View>
    </MapMarker>
  );
}
