import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screenLayout } from "../components/ErrorBoundary";
import { Earnings } from "../screens/Earnings";
import { EditProfile } from "../screens/EditProfile";
import { ForgotPassword } from "../screens/ForgotPassword";
import { NewPassword } from "../screens/NewPassword";
import { OrderDetails } from "../screens/OrderDetails";
import { OrderOffer } from "../screens/OrderOffer";
import { OrderRecord } from "../screens/OrderRecord";
import { PermissionExplainer } from "../screens/PermissionExplainer";
import { PinPlace } from "../screens/PinPlace";
import { PlaceSearch } from "../screens/PlaceSearch";
import { RatePastTrip } from "../screens/RatePastTrip";
import { RegistrationChoice } from "../screens/RegistrationChoice";
import { SignIn } from "../screens/SignIn";
import { UserData } from "../screens/UserData";
import { VehicleData } from "../screens/VehicleData";
import { Welcome } from "../screens/Welcome";
import { useAppSelector, useSelectorOnce } from "../state/hooks";
import { selectSignedIn } from "../state/selectors";
import { colors } from "../theme";
import { navigationRef } from "./navigationRef";
import type { StackRoutes } from "./routes";
import { Tabs } from "./Tabs";
import { stackUpTo } from "./useGuestStep";

const Stack = createNativeStackNavigator<StackRoutes>();

// From iOS 26 a drag to the right anywhere goes back by default, as one on a map would.
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };

export function RootNavigator({ onReady }: { onReady(): void }) {
  const signedIn = useAppSelector(selectSignedIn);
  const expired = useAppSelector(({ session }) => session.token === null && session.me !== null);
  const interrupted = useSelectorOnce((state) => state.drafts.guestStep);
  const welcome = <Stack.Screen name="Welcome" component={Welcome} />;
  const signIn = <Stack.Screen name="SignIn" component={SignIn} />;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ enabled: false }}
      initialState={interrupted ? stackUpTo(interrupted) : undefined}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={OPTIONS} screenLayout={screenLayout}>
        {signedIn ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="PlaceSearch" component={PlaceSearch} />
            <Stack.Screen name="PinPlace" component={PinPlace} />
            <Stack.Screen name="OrderDetails" component={OrderDetails} />
            <Stack.Screen name="OrderOffer" component={OrderOffer} />
            <Stack.Screen name="OrderRecord" component={OrderRecord} />
            <Stack.Screen name="RatePastTrip" component={RatePastTrip} />
            <Stack.Screen name="Earnings" component={Earnings} />
            <Stack.Screen name="EditProfile" component={EditProfile} />
            <Stack.Screen name="VehicleData" component={VehicleData} />
            <Stack.Screen name="PermissionExplainer" component={PermissionExplainer} />
          </>
        ) : (
          <>
            {/* The first one opens. `initialRouteName` won't do, as it is read only at launch. */}
            {expired ? signIn : welcome}
            {expired ? welcome : signIn}
            <Stack.Screen name="RegistrationChoice" component={RegistrationChoice} />
            <Stack.Screen name="UserData" component={UserData} />
            <Stack.Screen name="ForgotPassword" component={ForgotPassword} />
            <Stack.Screen name="NewPassword" component={NewPassword} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
