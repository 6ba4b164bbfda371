/** Full-screen search for either end of the trip. */
import { searchTextOf } from "@ride-cargo/core";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { PlaceRows } from "../components/customer/PlaceRows";
import { FailureBanner } from "../components/FailureBanner";
import { Hint } from "../components/Hint";
import type { ScreenProps } from "../navigation/routes";
import { api } from "../state/api";
import { failureOf } from "../state/failures";
import { useAppDispatch, useAppSelector, useSelectorOnce } from "../state/hooks";
import { selectPointInRegion } from "../state/selectors";
import { tripEdited, type Stop, type TripEnd } from "../state/slices/drafts";
import { EmptyNotice } from "../ui/EmptyNotice";
import { HistoryIcon, LocateFixedIcon, MapIcon, MapPinIcon, SearchIcon } from "../ui/icons";
import { LinkRow, RowGroup } from "../ui/LinkRow";
import { Page } from "../ui/Page";
import { Spinner } from "../ui/Spinner";
import { TextField } from "../ui/TextField";
import { useDebouncedValue } from "../hooks/useDebouncedValue";

const TITLES = { pickup: "Where from?", dropoff: "Where to?" } as const;
const TYPING_PAUSE_MS = 150;

/** The answer for exactly this text, never the one before it. */
function useSearch(q: string, end: TripEnd) {
  // Fixed on opening, so that results don't reorder as the position drifts.
  const near = useSelectorOnce((state) => {
    const [me, { pickup, dropoff }] = [selectPointInRegion(state), state.drafts.trip];
    return end === "pickup" ? (me ?? dropoff) : (pickup ?? me);
  });
  const paused = useDebouncedValue(q, TYPING_PAUSE_MS) === q;
  const search = api.useSearchPlacesQuery(
    q && paused ? { query: { q, lat: near?.lat, lng: near?.lng } } : skipToken,
  );
  return {
    places: search.currentData,
    failure: failureOf(search),
    retry: () => void search.refetch(),
  };
}

export function PlaceSearch({ navigation, route }: ScreenProps<"PlaceSearch">) {
  const { end } = route.params;
  const dispatch = useAppDispatch();
  const located = useAppSelector((state) => selectPointInRegion(state) !== null);
  const [typed, setTyped] = useState("");
  const searching = typed.trim() !== "";
  const q = searchTextOf(typed).trim();
  const { places, failure, retry } = useSearch(q, end);
  const recent = api.useRecentPlacesQuery().data;

  function choose(place: Stop | null) {
    dispatch(tripEdited({ [end]: place }));
    navigation.popTo("Tabs");
  }

  return (
    <Page fixed testID="place-search-screen" title={TITLES[end]} onBack={navigation.goBack}>
      <View className="px-4 pb-3 pt-2">
        <TextField
          autoFocus
          label="Address or place"
          inputMode="search"
          autoComplete="street-address"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-6">
        {!searching && <Hint id="search-place" />}
        <FailureBanner failure={failure} onRetry={retry} />
        {q !== "" && !places && !failure && <Spinner label="Searching" />}
        {searching && q === "" && (
          <EmptyNotice
            icon={SearchIcon}
            title="This link doesn't hold the place"
            text="Open it, and copy the address or the coordinates."
          />
        )}
        {places?.length === 0 && (
          <EmptyNotice
            icon={SearchIcon}
            title="Nothing found"
            text="Check the spelling, or pin the place on the map."
          />
        )}
        <PlaceRows places={places} icon={MapPinIcon} onChoose={choose} testID="place-suggestion" />
        <RowGroup>
          {end === "pickup" && located && !searching && (
            <LinkRow icon={LocateFixedIcon} label="Where I am" onPress={() => choose(null)} />
          )}
          <LinkRow
            icon={MapIcon}
            label="Pin on the map"
            onPress={() => navigation.navigate("PinPlace", { end })}
          />
        </RowGroup>
        {/* Last, so that arriving late they move no row from under a finger. */}
        {!searching && (
          <PlaceRows places={recent} icon={HistoryIcon} onChoose={choose} testID="recent-place" />
        )}
      </ScrollView>
    </Page>
  );
}
