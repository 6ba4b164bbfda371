/** A full-screen map with controls floating above it and a sheet below. */
import { useMemo, useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Sheet } from "../../ui/Sheet";
import { TripMap, type TripMapProps } from "./TripMap";

export const PEEK = 0;
export const HALF = 1;

/** What a sheet of fitted content leaves of the map, at the least. */
const LEAST_MAP_HEIGHT = 96;

interface Props {
  map: TripMapProps;
  above: ReactNode;
  head: ReactNode;
  children: ReactNode;
  /** Rests at its content's height, for a form that must show whole. Otherwise at half or full. */
  fitted?: boolean;
  /** For content that scrolls by itself and decides when the sheet rises. */
  list?: { rest: number; onRest(rest: number): void };
  testID: string;
}

export function MapWithSheet({ map, above, head, children, fitted, list, testID }: Props) {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const [top, setTop] = useState(0);
  const [headHeight, setHeadHeight] = useState(72);
  const [contentHeight, setContentHeight] = useState(240);
  const [ownRest, setOwnRest] = useState(HALF);
  const { rest, onRest } = list ?? { rest: ownRest, onRest: setOwnRest };

  const rests = useMemo(() => {
    const full = Math.max(height - top - headHeight, 2);
    if (!fitted) return [0, Math.min(Math.max(height * 0.58 - headHeight, 180), full - 1), full];
    return [0, Math.min(contentHeight, Math.max(full - LEAST_MAP_HEIGHT, full / 2))];
  }, [height, top, headHeight, contentHeight, fitted]);

  const bottom = headHeight + (rests[Math.min(rest, HALF)] ?? 0);
  const covered = useMemo(() => ({ top, bottom }), [top, bottom]);

  return (
    // A screen under another measures 0 in a browser; its sizes are kept for its return.
    <View
      testID={testID}
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => layout.height && setHeight(layout.height)}
    >
      <TripMap {...map} covered={covered} />
      <View
        className="absolute inset-x-0 top-0 items-center gap-2 px-4 pb-2"
        style={{ paddingTop: insets.top + 12, pointerEvents: "box-none" }}
        onLayout={({ nativeEvent: { layout } }) => layout.height && setTop(layout.height)}
      >
        {above}
      </View>
      {height > 0 && (
        <Sheet
          head={head}
          rests={rests}
          rest={rest}
          onRest={onRest}
          onHeadHeight={(measured) => measured && setHeadHeight(measured)}
        >
          {list ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              contentContainerClassName="gap-3 px-4 pb-4"
              onContentSizeChange={(_, measured) => measured && setContentHeight(measured)}
            >
              {children}
            </ScrollView>
          )}
        </Sheet>
      )}
    </View>
  );
}
