/** A full-screen map with controls floating above it and a sheet below. */
import { useMemo, useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Sheet } from "../../ui/Sheet";
import { CoveredContext } from "./contexts";

export const PEEK = 0;
export const HALF = 1;

/** What a sheet of fitted content leaves of the map, at the least. */
const LEAST_MAP_HEIGHT = 96;
/** With less room than this under the floating controls, a fully raised sheet covers them. */
const LEAST_FULL_HEIGHT = 320;

interface Props {
  map: ReactNode;
  above: ReactNode;
  head: ReactNode;
  children: ReactNode;
  /** Stays in view under the content, however little of that fits. */
  footer?: ReactNode;
  /** Rests at its content's height, for a form that must show whole. Otherwise at half or full. */
  fitted?: boolean;
  /** For content that scrolls by itself and decides when the sheet rises. */
  list?: { rest: number; onRest(rest: number): void };
  testID: string;
}

export function MapWithSheet({ map, above, head, children, footer, fitted, list, testID }: Props) {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const [top, setTop] = useState(0);
  const [headHeight, setHeadHeight] = useState(72);
  const [contentHeight, setContentHeight] = useState(240);
  const [footerHeight, setFooterHeight] = useState(0);
  const [ownRest, setOwnRest] = useState(HALF);
  const { rest, onRest } = list ?? { rest: ownRest, onRest: setOwnRest };

  const rests = useMemo(() => {
    const room = Math.max(height - top - headHeight, 2);
    if (fitted) {
      const most = Math.max(room - LEAST_MAP_HEIGHT, Math.min(room, LEAST_FULL_HEIGHT));
      return [0, Math.min(contentHeight + footerHeight, most)];
    }
    const half = Math.min(Math.max(height * 0.58 - headHeight, 180), room - 1);
    const full = room < LEAST_FULL_HEIGHT ? height - insets.top - headHeight : room;
    return [0, half, Math.max(full, room)];
  }, [height, top, insets.top, headHeight, contentHeight, footerHeight, fitted]);

  const bottom = headHeight + (rests[Math.min(rest, HALF)] ?? 0);
  const covered = useMemo(() => ({ top, bottom }), [top, bottom]);

  return (
    <View
      testID={testID}
      className="flex-1 overflow-hidden"
      // A covered screen may measure 0; its sizes are kept for its return.
      onLayout={({ nativeEvent: { layout } }) => layout.height && setHeight(layout.height)}
    >
      <CoveredContext value={covered}>{map}</CoveredContext>
      <View
        className="absolute inset-x-0 top-0 items-center gap-2 px-4 pb-2"
        style={{ paddingTop: insets.top + 12, pointerEvents: "box-none" }}
        onLayout={({ nativeEvent: { layout } }) => layout.height && setTop(layout.height)}
      >
        {above}
      </View>
      {/* Only a raised sheet has to wait for the screen's height. */}
      {(height > 0 || rest === PEEK) && (
        <Sheet head={head} rests={rests} rest={rest} onRest={onRest} onHeadHeight={setHeadHeight}>
          {list ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              contentContainerClassName="gap-3 px-4 pb-3"
              // A lowered sheet's body measures 0; its sizes are kept for its return.
              onContentSizeChange={(_, measured) => measured && setContentHeight(measured)}
            >
              {children}
            </ScrollView>
          )}
          {footer && (
            <View
              className="px-4 pb-3 pt-1"
              onLayout={({ nativeEvent: { layout } }) =>
                layout.height && setFooterHeight(layout.height)
              }
            >
              {footer}
            </View>
          )}
        </Sheet>
      )}
    </View>
  );
}
