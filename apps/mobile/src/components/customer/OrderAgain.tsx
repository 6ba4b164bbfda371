import type { RoutedOrder } from "@ride-cargo/core";
import { useNavigation } from "@react-navigation/native";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { selectActiveOrder } from "../../state/selectors";
import { formEdited, tripEdited } from "../../state/slices/drafts";
import { closeOrder } from "../../state/thunks/orders";
import { Button } from "../../ui/Button";
import { Text } from "../../ui/Text";
import { formValuesOf } from "../form/orderForm";

/** Opens Order Details with an ended order's own stops and details. */
export function OrderAgain({ order }: { order: RoutedOrder }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasOrder = useAppSelector((state) => selectActiveOrder(state) !== null);

  function open() {
    const { id, kind, pickup, dropoff, status, offeredPrice } = order;
    const trip = { kind, pickup, dropoff };
    const expiredOffer = status === "expired" ? offeredPrice : undefined;
    dispatch(tripEdited(trip));
    dispatch(formEdited({ form: "order", values: formValuesOf(order) }));
    dispatch(closeOrder(id));
    navigation.navigate("OrderDetails", { ...trip, expiredOffer });
  }

  return (
    <>
      {hasOrder && (
        <Text look="caption" color="muted" className="text-center">
          You can order again once your active order is over.
        </Text>
      )}
      <Button label="Order again" disabled={hasOrder} onPress={open} />
    </>
  );
}
