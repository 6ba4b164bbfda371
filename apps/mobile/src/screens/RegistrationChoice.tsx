/** Basic or full registration. */
import { View } from "react-native";
import { Hint } from "../components/Hint";
import type { ScreenProps } from "../navigation/routes";
import { PressableCard } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { ChevronRightIcon, TruckIcon, UserIcon } from "../ui/icons";
import { Page } from "../ui/Page";
import { Text } from "../ui/Text";

const CHOICES = [
  { withVehicle: false, icon: UserIcon, title: "Order only", text: "Book rides and deliveries." },
  {
    withVehicle: true,
    icon: TruckIcon,
    title: "Order and provide",
    text: "Also earn by driving your own car, van or truck.",
  },
];

export function RegistrationChoice({ navigation }: ScreenProps<"RegistrationChoice">) {
  return (
    <Page
      testID="registration-choice-screen"
      title="Register"
      subtitle="How will you use Ride Cargo?"
      onBack={navigation.goBack}
    >
      {CHOICES.map(({ withVehicle, icon, title, text }) => (
        <PressableCard
          key={title}
          label={`${title}. ${text}`}
          className="flex-row items-center py-6"
          onPress={() => navigation.navigate("UserData", { withVehicle })}
        >
          <View className="size-14 items-center justify-center rounded-full bg-primaryTint">
            <Icon icon={icon} size={26} color="primary" />
          </View>
          <View className="flex-1 gap-0.5">
            <Text look="section">{title}</Text>
            <Text color="muted">{text}</Text>
          </View>
          <Icon icon={ChevronRightIcon} color="muted" />
        </PressableCard>
      ))}
      <Hint id="registration-choice" />
    </Page>
  );
}
