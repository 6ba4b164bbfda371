import { memo } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { listingChosen } from "../../state/slices/availability";
import { Icon } from "../../ui/Icon";
import { ArrowUpDownIcon } from "../../ui/icons";
import { Segments } from "../../ui/Segments";
import { Text } from "../../ui/Text";
import { FILTER_NAMES } from "../../wording/providerStatus";

const FILTERS = (["all", "passenger", "cargo", "later"] as const).map((value) => ({
  value,
  label: FILTER_NAMES[value],
}));
const SORT_NAMES = { nearest: "Nearest", price: "Best paid" } as const;
/** Below this, the sort's icon would push it onto a second row. */
const ROOMY_WIDTH = 410;

export const ListingControls = memo(function ListingControls() {
  const dispatch = useAppDispatch();
  const filter = useAppSelector((state) => state.availability.filter);
  const sort = useAppSelector((state) => state.availability.sort);
  const { width } = useWindowDimensions();
  const other = sort === "nearest" ? "price" : "nearest";
  return (
    <View className="flex-row flex-wrap gap-1.5 px-4 pb-3">
      <Segments
        label="Filter"
        className="max-w-full grow flex-wrap"
        segments={FILTERS}
        value={filter}
        onChange={(next) => dispatch(listingChosen({ filter: next }))}
      />
      <Pressable
        role="button"
        aria-label={`${SORT_NAMES[sort]} first. Sort by ${SORT_NAMES[other].toLowerCase()}`}
        onPress={() => dispatch(listingChosen({ sort: other }))}
        testID="sort-orders"
        className="min-h-11 flex-row items-center gap-1.5 rounded-full border border-divider px-2.5 active:bg-fill"
      >
        {width >= ROOMY_WIDTH && <Icon icon={ArrowUpDownIcon} size={15} />}
        <Text look="label">{SORT_NAMES[sort]}</Text>
      </Pressable>
    </View>
  );
});
