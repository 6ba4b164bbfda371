import { View } from "react-native";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { selectMe, type ProviderStatus } from "../../state/selectors";
import { listingChosen } from "../../state/slices/availability";
import { Button } from "../../ui/Button";
import { EmptyNotice } from "../../ui/EmptyNotice";
import { PowerIcon, RadarIcon } from "../../ui/icons";
import { Spinner } from "../../ui/Spinner";
import { Text } from "../../ui/Text";
import { FILTER_NAMES } from "../../wording/providerStatus";
import { counted } from "../../wording/quantities";

/** Why the list is empty: not online, not answered yet, filtered out, or nothing that fits. */
export function NoOrders({ status, answered }: { status: ProviderStatus; answered: boolean }) {
  const dispatch = useAppDispatch();
  const filter = useAppSelector((state) => state.availability.filter);
  const vehicle = useAppSelector((state) => selectMe(state)?.vehicle);

  if (status === "offline")
    return (
      <EmptyNotice
        icon={PowerIcon}
        title="No orders while offline"
        text="Switch on when you are ready to drive."
      />
    );
  if (status !== "online")
    return (
      <EmptyNotice
        icon={RadarIcon}
        title="No orders to show"
        text="They appear here by themselves."
      />
    );
  if (!answered || !vehicle) {
    return (
      <View className="py-10">
        <Spinner label="Looking for orders" />
      </View>
    );
  }
  if (filter !== "all") {
    return (
      <View className="gap-3 px-4 py-2">
        <Text look="lead" className="text-center">
          No order nearby passes the {FILTER_NAMES[filter]} filter
        </Text>
        <Button
          kind="outline"
          label="Clear the filter"
          onPress={() => dispatch(listingChosen({ filter: "all" }))}
        />
      </View>
    );
  }
  const limits = `${counted(vehicle.seats, "seat")} and ${vehicle.capacityKg} kg`;
  return (
    <EmptyNotice
      icon={RadarIcon}
      title="Nothing fits your vehicle yet"
      text={`New orders for up to ${limits} appear here by themselves.`}
    />
  );
}
