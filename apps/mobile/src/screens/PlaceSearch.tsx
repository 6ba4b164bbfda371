/** Full-screen search for either end of the trip. */
import type { Place } from "@ride-cargo/core";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { FailureBanner } from "../components/FailureBanner";
import { Hint } from "../components/Hint";
import type { ScreenProps } from "../navigation/routes";
import { api } from "../state/api";
import { isCallFailure } from "../state/failures";
import { useAppDispatch, useAppSelector, useSelectorOnce } from "../state/hooks";
import { selectPointInRegion } from "../state/selectors";
import { tripEdited, type TripEnd } from "../state/slices/drafts";
import { EmptyNotice } from "../ui/EmptyNotice";
import { LocateFixedIcon, MapIcon, MapPinIcon, SearchIcon } from "../ui/icons";
import { LinkRow, RowGroup } from "../ui/LinkRow";
import { Page } from "../ui/Page";
import { Spinner } from "../ui/Spinner";
import { TextField } from "../ui/TextField";
import { useDebouncedValue } from "../hooks/useDebouncedValue";

const TITLES = { pickup: "Where from?", dropoff: "Where to?" } as const;
const TYPING_PAUSE_MS = 150;

export function PlaceSearch({ navigation, route }: ScreenProps<"PlaceSearch">) {
  const { end } = route.params;
  const dispatch = useAppDispatch();
  // Fixed on opening, so that results don't reorder as the position drifts.
  const near = useSelectorOnce((state) => {
    const [me, { pickup, dropoff }] = [selectPointInRegion(state), state.drafts.trip];
    return end === "pickup" ? (me ?? dropoff) : (pickup ?? me);
  });
  const located = useAppSelector((state) => selectPointInRegion(state) !== null);
  const [typed, setTyped] = useState("");
  const q = useDebouncedValue(typed.trim(), TYPING_PAUSE_MS);
  const { data, error, isFetching, refetch } = api.useSearchPlacesQuery(
    q ? { query: { q, lat: near?.lat, lng: near?.lng } } : skipToken,
  );
  const failure = !isFetching && isCallFailure(error) ? error : null;
  const places = q && !failure ? data : undefined;

  function choose(place: Place | null) {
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
        {!q && <Hint id="search-place" />}
        <FailureBanner failure={failure} onRetry={() => void refetch()} />
        {isFetching && !places?.length && <Spinner label="Searching" />}
        {places?.length === 0 && !isFetching && (
          <EmptyNotice
            icon={SearchIcon}
            title="Nothing found"
            text="Check the spelling, or pin the place on the map."
          />
        )}
        <RowGroup>
          {places?.map((place) => {
            const [name = "", ...rest] = place.label.split(", ");
            return (
              <LinkRow
                key={`${place.label}${place.lat}`}
                testID="place-suggestion"
                icon={MapPinIcon}
                label={name}
                detail={rest.join(", ")}
                onPress={() => choose(place)}
              />
            );
          })}
          {end === "pickup" && located && !q && (
            <LinkRow icon={LocateFixedIcon} label="Where I am" onPress={() => choose(null)} />
          )}
          <LinkRow
            icon={MapIcon}
            label="Pin on the map"
            onPress={() => navigation.navigate("PinPlace", { end })}
          />
        </RowGroup>
      </ScrollView>
    </Page>
  );
}
