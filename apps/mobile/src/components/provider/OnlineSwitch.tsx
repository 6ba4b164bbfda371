import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useAppDispatch, useAppSelector, useAsyncAction } from "../../state/hooks";
import type { RootState } from "../../state/reducer";
import { selectOffline, type ProviderStatus } from "../../state/selectors";
import { onlineSet } from "../../state/slices/availability";
import { switchOnline } from "../../state/thunks/position";
import { Text } from "../../ui/Text";
import { Toggle } from "../../ui/Toggle";
import { onlineHeading, STATUS_HEADINGS } from "../../wording/providerStatus";
import { FailureBanner } from "../FailureBanner";

const selectMustExplain = ({ position }: RootState) =>
  position.access === "unasked" || position.access === "refused";

export function OnlineSwitch({
  status,
  count,
}: {
  status: ProviderStatus;
  count: number | undefined;
}) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const online = useAppSelector((state) => state.availability.online);
  const filter = useAppSelector((state) => state.availability.filter);
  const starting = useAppSelector((state) => state.position.goingOnline);
  const disconnected = useAppSelector(selectOffline);
  const mustExplain = useAppSelector(selectMustExplain);
  const stale = useAppSelector((state) => state.openOrders.refreshFailed) && status === "online";
  const start = useAsyncAction(() => dispatch(switchOnline()));
  const { title, text } =
    status === "online"
      ? onlineHeading(count, filter)
      : STATUS_HEADINGS[starting ? "starting" : status];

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
          <Text look="caption" color={stale || status === "paused" ? "warningText" : "muted"}>
            {stale ? "Couldn't refresh. Trying again…" : text}
          </Text>
        </View>
        {/* Going offline needs no connection: it stops the sharing on the phone itself. */}
        <Toggle
          label="Online"
          on={online}
          suspended={status !== "online"}
          busy={starting}
          disabled={disconnected && !online}
          onChange={change}
        />
      </View>
      <FailureBanner failure={start.failure} />
    </>
  );
}
