/** A rating that was skipped, given from the order's record. */
import type { ScreenProps } from "../navigation/routes";
import { RateTrip } from "./RateTrip";

export function RatePastTrip({ navigation, route }: ScreenProps<"RatePastTrip">) {
  const { order } = route.params;
  const toRecord = () => navigation.popTo("OrderRecord", { order, side: "customer" });
  return <RateTrip order={order} onBack={() => navigation.isFocused() && toRecord()} />;
}
