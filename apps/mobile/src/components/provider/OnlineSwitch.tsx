import { LIMITS } from "@ride-cargo/core";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { switchOnline } from "../../state/thunks/position";
import { useAppDispatch, useAppSelector, useAsyncAction } from "../../state/hooks";
import type { RootState } from "../../state/reducer";
import { selectOffline } from "../../state/selectors";
import { onlineSet } from "../../state/slices/availability";
import { Toggle } from "../../ui/Toggle";
import { Text } from "../../ui/Text";
import { counted } from "../../wording/quantities";
import { FailureBanner } from "../FailureBanner";

function wordsFor({
  online,
  starting,
  count,
}: {
  online: boolean;
  starting: boolean;
  count: number | undefined;
}) {
  if (starting) return ["Finding your position…", "You go online as soon as it is known."];
  if (!online) return ["You're offline", "Your position isn't shared."];
  if (count === undefined) return ["Looking for orders…", "You're online."];
  if (count === 0)
    return ["Waiting for orders", `Nothing within ${LIMITS.matchRadiusKm} km fits right now.`];
  const more = count === LIMITS.openOrdersListed ? "The first " : "";
  return [`${more}${counted(count, "order")} nearby`, "You're online."];
}

const selectMustExplain = ({ position, phone }: RootState) =>
  (position.access === "unasked" || position.access === "refused") && !phone.simulatedPoint;

export function OnlineSwitch({ count }: { count: number | undefined }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const online = useAppSelector((state) => state.availability.online);
  const starting = useAppSelector((state) => state.position.goingOnline);
  const disconnected = useAppSelector(selectOffline);
  const mustExplain = useAppSelector(selectMustExplain);
  const stale = useAppSelector((state) => state.openOrders.refreshFailed);
  const start = useAsyncAction(() => dispatch(switchOnline()));
  const [title, text] = wordsFor({ online, starting, count });

  const warning =
    online && disconnected
      ? "New orders can't reach you."
      : stale && "Couldn't refresh. Trying again…";

  function change(on: boolean) {
    if (!on) dispatch(onlineSet(false));
    else if (mustExplain) navigation.navigate("PermissionExplainer", { thenGoOnline: true });
    else start.run();
  }

  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text look="section" role="heading">
            {title}
          </Text>
          <Text look="caption" color={warning ? "warningText" : "muted"}>
            {warning || text}
          </Text>
        </View>
        {/* Going offline needs no connection: it stops the sharing on the phone itself. */}
        <Toggle
          label="Online"
          on={online}
          busy={starting}
          disabled={disconnected && !online}
          onChange={change}
        />
      </View>
      <FailureBanner failure={start.failure} />
    </>
  );
}
