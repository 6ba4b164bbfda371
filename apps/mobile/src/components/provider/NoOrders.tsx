import { View } from "react-native";
import { useAppSelector } from "../../state/hooks";
import { selectMe } from "../../state/selectors";
import { EmptyNotice } from "../../ui/EmptyNotice";
import { PowerIcon, RadarIcon } from "../../ui/icons";
import { Spinner } from "../../ui/Spinner";
import { counted } from "../../wording/quantities";

/** Why the list is empty: offline, not answered yet, filtered out, or nothing that fits. */
export function NoOrders({ answered }: { answered: boolean }) {
  const online = useAppSelector((state) => state.availability.online);
  const kind = useAppSelector((state) => state.availability.kind);
  const vehicle = useAppSelector((state) => selectMe(state)?.vehicle);

  if (!online)
    return (
      <EmptyNotice
        icon={PowerIcon}
        title="No orders while offline"
        text="Switch on when you are ready to drive."
      />
    );
  if (!answered || !vehicle) {
    return (
      <View className="py-10">
        <Spinner label="Looking for orders" />
      </View>
    );
  }
  if (kind !== "all")
    return (
      <EmptyNotice
        icon={RadarIcon}
        title={`No ${kind} orders nearby`}
        text="Choose All to see the other kind too."
      />
    );
  const limits = `${counted(vehicle.seats, "seat")} and ${vehicle.capacityKg} kg`;
  return (
    <EmptyNotice
      icon={RadarIcon}
      title="Nothing fits your vehicle yet"
      text={`New orders for up to ${limits} appear here by themselves.`}
    />
  );
}
