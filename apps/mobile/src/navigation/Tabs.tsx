import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { Order } from "@ride-cargo/core";
import { useEffect, useRef } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { screenLayout } from "../components/ErrorBoundary";
import { History } from "../screens/History";
import { Profile } from "../screens/Profile";
import { useAppSelector } from "../state/hooks";
import type { RootState } from "../state/reducer";
import { selectActiveJob, selectBooking, selectShownOrder } from "../state/selectors";
import { colors, fonts } from "../theme";
import { Icon } from "../ui/Icon";
import { HistoryIcon, HouseIcon, UserIcon, type LucideIcon } from "../ui/icons";
import { HomeTab } from "./HomeTab";
import type { ScreenProps, TabRoutes } from "./routes";

const Tab = createBottomTabNavigator<TabRoutes>();

const withIcon = (icon: LucideIcon): BottomTabNavigationOptions => ({
  tabBarIcon: ({ focused }) => <Icon icon={icon} size={24} color={focused ? "primary" : "muted"} />,
});

/** Brings the user to Home when an order or job begins, however the app learnt of it. */
function useOpenOnStart(
  select: (state: RootState) => Order | null,
  { navigation }: ScreenProps<"Tabs">,
) {
  const id = useAppSelector((state) => select(state)?.id);
  const known = useRef(id);
  useEffect(() => {
    if (id && id !== known.current) navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
    known.current = id;
  }, [id, navigation]);
}

export function Tabs(props: ScreenProps<"Tabs">) {
  const { navigation } = props;
  const { bottom } = useSafeAreaInsets();
  useOpenOnStart(selectActiveJob, props);
  useOpenOnStart(selectBooking, props);
  useOpenOnStart(selectShownOrder, props);

  const vehicleWanted = useAppSelector((state) => state.session.vehicleWanted);
  useEffect(() => {
    if (vehicleWanted) navigation.navigate("VehicleData");
  }, [vehicleWanted, navigation]);

  return (
    <Tab.Navigator
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: "below-icon",
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: {
          fontFamily: fonts.semibold,
          fontWeight: "normal",
          fontSize: 11,
          lineHeight: 16,
        },
        tabBarStyle: { height: 58 + bottom, borderTopColor: colors.divider },
      }}
    >
      <Tab.Screen name="Home" component={HomeTab} options={withIcon(HouseIcon)} />
      <Tab.Screen name="History" component={History} options={withIcon(HistoryIcon)} />
      <Tab.Screen name="Profile" component={Profile} options={withIcon(UserIcon)} />
    </Tab.Navigator>
  );
}
