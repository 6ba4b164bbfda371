import type { OpenOrder, Order, OrderKind, Place, Role } from "@ride-cargo/core";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { TripEnd } from "../state/slices/drafts";

export type TabRoutes = { Home: undefined; History: undefined; Profile: undefined };

export type StackRoutes = {
  Welcome: undefined;
  RegistrationChoice: undefined;
  UserData: { withVehicle: boolean };
  SignIn: { email: string } | undefined;
  ForgotPassword: { email: string };
  NewPassword: { email: string };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PlaceSearch: { end: TripEnd };
  PinPlace: { end: TripEnd };
  OrderDetails: { kind: OrderKind; pickup: Place; dropoff: Place; expiredOffer?: number };
  OrderOffer: { offer: OpenOrder };
  OrderRecord: { order: Order; side: Role };
  RatePastTrip: { order: Order };
  Earnings: undefined;
  EditProfile: undefined;
  VehicleData: undefined;
  PermissionExplainer: { thenGoOnline: boolean };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
