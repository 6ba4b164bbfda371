/** Follows a completed order until it is rated or skipped. */
import type { Order } from "@ride-cargo/core";
import { Controller } from "react-hook-form";
import { DriverCard } from "../components/customer/DriverCard";
import { JobReminder } from "../components/customer/JobReminder";
import { FormPage } from "../components/form/FormPage";
import { FormText } from "../components/form/FormText";
import { ratingForm } from "../components/form/schemas";
import { useDraftForm } from "../components/form/useDraftForm";
import { Hint } from "../components/Hint";
import { closeOrder, rateTrip } from "../state/thunks/orders";
import { useAppDispatch } from "../state/hooks";
import { Button } from "../ui/Button";
import { StarPicker } from "../ui/StarPicker";
import { customerNews } from "../wording/statusNews";

interface Props {
  order: Order;
  /** Given when it was opened over another screen, and not in Home's place. */
  onBack?(): void;
}

export function RateTrip({ order, onBack }: Props) {
  const dispatch = useAppDispatch();
  const news = customerNews(order);
  const form = useDraftForm({
    draft: `rating:${order.id}`,
    schema: ratingForm,
    defaults: { stars: 0, comment: "" },
    async send(rating) {
      await dispatch(rateTrip({ orderId: order.id, ...rating }));
      onBack?.();
    },
  });

  return (
    <FormPage
      testID="rate-trip-screen"
      title="How did it go?"
      subtitle={onBack ? undefined : `${news.title}. ${news.body}`}
      onBack={onBack}
      form={form}
      submitLabel="Send rating"
      footer={
        !onBack && (
          <Button kind="quiet" label="Skip" onPress={() => dispatch(closeOrder(order.id))} />
        )
      }
    >
      <JobReminder />
      {order.provider && <DriverCard provider={order.provider} />}
      <Controller
        control={form.control}
        name="stars"
        render={({ field }) => <StarPicker value={field.value} onChange={field.onChange} />}
      />
      <FormText control={form.control} name="comment" kind="sentences" label="Comment (optional)" />
      <Hint id="rate-trip" />
    </FormPage>
  );
}
