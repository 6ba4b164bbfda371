import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { ActiveJob } from "../screens/ActiveJob";
import { Home } from "../screens/Home";
import { OrderTracking } from "../screens/OrderTracking";
import { ProviderHome } from "../screens/ProviderHome";
import { RateTrip } from "../screens/RateTrip";
import { useAppDispatch, useAppSelector } from "../state/hooks";
import { selectActiveJob, selectMode, selectShownOrder } from "../state/selectors";
import { noticeRead } from "../state/slices/notices";

/** The state picks the screen, so a restart, a sign-in or Back can never show a step that is over. */
export function HomeTab() {
  const mode = useAppSelector(selectMode);
  const job = useAppSelector(selectActiveJob);
  const order = useAppSelector(selectShownOrder);

  if (mode === "provider") return job ? <ActiveJob key={job.id} job={job} /> : <ProviderHome />;
  if (order?.status === "completed") return <RateTrip order={order} />;
  if (!order) return <Home />;
  return (
    <>
      <OrderTracking key={order.id} order={order} />
      <ReadsNotice topic={order.id} />
    </>
  );
}

/** Order Tracking says how its order ended, so a notice that says the same goes once it is in view. */
function ReadsNotice({ topic }: { topic: string }) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const unread = useAppSelector((state) =>
    state.notices.some((notice) => notice.lasting && notice.topic === topic),
  );
  useLayoutEffect(() => {
    if (isFocused && unread) dispatch(noticeRead(topic));
  }, [isFocused, unread, topic, dispatch]);
  return null;
}
