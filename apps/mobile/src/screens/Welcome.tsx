/** The first screen of a fresh install. */
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { WelcomeArt } from "../components/WelcomeArt";
import type { ScreenProps } from "../navigation/routes";
import { BrandMark } from "../ui/BrandMark";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

function LightStatusBar() {
  return useIsFocused() && <StatusBar style="light" />;
}

export function Welcome({ navigation }: ScreenProps<"Welcome">) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      testID="welcome-screen"
      className="bg-backdrop"
      contentContainerClassName="grow"
      bounces={false}
    >
      {insets.top > 0 && <LightStatusBar />}
      <View className="min-h-32 flex-1">
        <View className="absolute inset-0">
          <WelcomeArt />
        </View>
      </View>
      <View className="gap-3 px-6" style={{ paddingBottom: insets.bottom + 24 }}>
        <View className="flex-row items-center gap-3">
          <BrandMark size={48} />
          <Text look="section" color="white">
            Ride Cargo
          </Text>
        </View>
        <Text look="hero" color="white" role="heading" className="mt-2">
          {"Get a ride.\nMove anything."}
        </Text>
        <Text color="mutedOnBlack" className="mb-4">
          Order a ride or a delivery in a few taps and follow it live, or drive for others. One
          account does both.
        </Text>
        <Button label="Register" onPress={() => navigation.navigate("RegistrationChoice")} />
        <Button kind="onDark" label="Sign in" onPress={() => navigation.navigate("SignIn")} />
      </View>
    </ScrollView>
  );
}
