import { memo } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { listingChosen } from "../../state/slices/duty";
import { Glyph } from "../../ui/Glyph";
import { ArrowUpDownIcon } from "../../ui/icons";
import { Segments } from "../../ui/Segments";
import { Txt } from "../../ui/Txt";
import { KIND_SEGMENTS } from "../kinds";

const FILTERS = [
  { value: "all" as const, label: "All" },
  ...KIND_SEGMENTS.map(({ value, label }) => ({ value, label })),
];
const SORT_NAMES = { nearest: "Nearest", price: "Best paid" } as const;
/** Below this, the sort's icon would push it onto a second row. */
const ROOMY_WIDTH = 360;

export const ListingControls = memo(function ListingControls() {
  const dispatch = useAppDispatch();
  const kind = useAppSelector((state) => state.duty.kind);
  const sort = useAppSelector((state) => state.duty.sort);
  const { width } = useWindowDimensions();
  const other = sort === "nearest" ? "price" : "nearest";
  return (
    <View className="flex-row flex-wrap gap-1.5 px-4 pb-3">
      <Segments
        label="Kind of order"
        className="grow"
        segments={FILTERS}
        value={kind}
        onChange={(next) => dispatch(listingChosen({ kind: next }))}
      />
      <Pressable
        role="button"
        aria-label={`${SORT_NAMES[sort]} first. Sort by ${SORT_NAMES[other].toLowerCase()}`}
        onPress={() => dispatch(listingChosen({ sort: other }))}
        testID="sort-orders"
        className="min-h-11 flex-row items-center gap-1.5 rounded-full border border-line px-2.5 active:bg-mist"
      >
        {width >= ROOMY_WIDTH && <Glyph icon={ArrowUpDownIcon} size={15} />}
        <Txt look="label">{SORT_NAMES[sort]}</Txt>
      </Pressable>
    </View>
  );
});
