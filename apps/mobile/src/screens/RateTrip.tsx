/** Follows a completed order until it is rated or skipped. */
import type { Order } from "@ride-cargo/core";
import { Controller } from "react-hook-form";
import { DriverCard } from "../components/customer/DriverCard";
import { JobReminder } from "../components/customer/JobReminder";
import { FormText } from "../components/form/FormText";
import { ratingForm } from "../components/form/schemas";
import { SubmitButton } from "../components/form/SubmitButton";
import { useDraftForm } from "../components/form/useDraftForm";
import { Hint } from "../components/Hint";
import { rateTrip } from "../state/thunks/orders";
import { useAppDispatch } from "../state/hooks";
import { orderClosed } from "../state/slices/trips";
import { Button } from "../ui/Button";
import { Page } from "../ui/Page";
import { StarPicker } from "../ui/StarPicker";
import { customerNews } from "../wording/statusNews";

export function RateTrip({ order }: { order: Order }) {
  const dispatch = useAppDispatch();
  const news = customerNews(order);
  const form = useDraftForm({
    draft: "rating",
    schema: ratingForm,
    defaults: { stars: 0, comment: "" },
    send: (rating) => dispatch(rateTrip({ orderId: order.id, ...rating })),
  });

  return (
    <Page
      testID="rate-trip-screen"
      title="How did it go?"
      subtitle={`${news.title}. ${news.body}`}
      footer={
        <>
          <SubmitButton form={form} label="Send rating" />
          <Button kind="quiet" label="Skip" onPress={() => dispatch(orderClosed(order.id))} />
        </>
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
    </Page>
  );
}
