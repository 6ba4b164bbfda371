/** Comes before the phone's location prompt: who sees the position, and what else is collected. */
import { TIMING, SECOND_MS } from "@ride-cargo/core";
import { View } from "react-native";
import { FailureBanner } from "../components/FailureBanner";
import type { ScreenProps } from "../navigation/routes";
import { askForLocation, switchOnline } from "../state/thunks/position";
import { useAppDispatch, useAsyncAction } from "../state/hooks";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { ChartIcon, MapPinIcon, ShieldCheckIcon, TruckIcon } from "../ui/icons";
import { Page } from "../ui/Page";
import { Text } from "../ui/Text";

const POINTS = [
  {
    icon: MapPinIcon,
    title: "When you order",
    text: "Our server turns your position into a pickup address. Nearby drivers see that address once you order.",
  },
  {
    icon: TruckIcon,
    title: "When you drive",
    text: `Your position goes to our server every ${TIMING.presenceMs / SECOND_MS} seconds while you are online. Only the customer of your current job sees it.`,
  },
  {
    icon: ShieldCheckIcon,
    title: "Only while the app is open",
    text: "Nothing is tracked in the background. On a phone Google draws the map, and so learns which area it shows.",
  },
  {
    icon: ChartIcon,
    title: "What else is collected",
    text: "Your e-mail, name, phone number, photos and trips, and how fast the app runs. You can have your data deleted from Profile.",
  },
];

export function PermissionExplainer({ navigation, route }: ScreenProps<"PermissionExplainer">) {
  const dispatch = useAppDispatch();
  const { run, busy, failure } = useAsyncAction(async () => {
    await dispatch(askForLocation());
    if (!navigation.isFocused()) return;
    navigation.goBack();
    if (route.params.thenGoOnline) await dispatch(switchOnline());
  });

  return (
    <Page
      testID="permission-explainer-screen"
      title="Your location"
      subtitle="Your phone will ask next. This is what it is used for."
      onBack={navigation.goBack}
      footer={
        <>
          <FailureBanner failure={failure} />
          <Button label="Continue" busy={busy} onPress={run} />
          <Button kind="quiet" label="Not now" onPress={navigation.goBack} />
        </>
      }
    >
      {POINTS.map(({ icon, title, text }) => (
        <View key={title} className="flex-row gap-4 py-1">
          <View className="size-11 items-center justify-center rounded-full bg-fill">
            <Icon icon={icon} />
          </View>
          <View className="flex-1 gap-0.5">
            <Text look="lead">{title}</Text>
            <Text color="muted">{text}</Text>
          </View>
        </View>
      ))}
    </Page>
  );
}
