/** A sheet over a map. Its head drags it; its body scrolls at whichever height it rests. */
import BottomSheet from "@gorhom/bottom-sheet";
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { Pressable, View } from "react-native";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { colors, floating } from "../theme";

interface Props {
  head: ReactNode;
  /** The heights of the body at which the sheet rests, rising from 0. */
  rests: number[];
  rest: number;
  onRest(index: number): void;
  headHeight: number;
  onHeadHeight(height: number): void;
  children: ReactNode;
}

const SURFACE = {
  ...floating,
  backgroundColor: colors.paper,
  borderTopLeftRadius: 24,
  borderTopRightRadius: 24,
};

// The library takes a component and would remount a new one on every render.
const HeadContext = createContext<ReactNode>(null);
const Head = () => useContext(HeadContext);

export function Sheet({ head, rests, rest, onRest, headHeight, onHeadHeight, children }: Props) {
  const sheet = useRef<BottomSheet>(null);
  const [firstRest] = useState(rest);
  const snapPoints = useMemo(() => rests.map((body) => headHeight + body), [rests, headHeight]);
  useEffect(() => sheet.current?.snapToIndex(rest), [rest, snapPoints]);

  // While dragged upwards, the body already has the height of the next rest.
  const position = useSharedValue(rest);
  const [reach, setReach] = useState(rest);
  useAnimatedReaction(
    () => Math.ceil(position.value - 0.02),
    (next, previous) => {
      if (next !== previous) scheduleOnRN(setReach, next);
    },
    [position],
  );

  const atTop = rest === rests.length - 1;
  const fullHead = (
    <View
      className="px-4 pb-3 pt-6"
      onLayout={({ nativeEvent }) => onHeadHeight(nativeEvent.layout.height)}
    >
      {head}
      <Pressable
        role="button"
        aria-label={atTop ? "Lower the panel" : "Raise the panel"}
        onPress={() => onRest(atTop ? 0 : rest + 1)}
        className="absolute top-0 h-11 w-20 items-center self-center pt-2 active:opacity-60"
      >
        <View className="h-1 w-10 rounded-full bg-silver" />
      </Pressable>
    </View>
  );

  return (
    <HeadContext value={fullHead}>
      <BottomSheet
        ref={sheet}
        index={firstRest}
        snapPoints={snapPoints}
        animatedIndex={position}
        onChange={(index) => index >= 0 && onRest(index)}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        handleComponent={Head}
        backgroundComponent={null}
        style={SURFACE}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <View
          style={{ height: rests[Math.max(rest, reach)] }}
          className={Math.max(rest, reach) === 0 ? "hidden" : "overflow-hidden"}
        >
          {children}
        </View>
      </BottomSheet>
    </HeadContext>
  );
}
