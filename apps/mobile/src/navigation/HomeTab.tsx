import { ActiveJob } from "../screens/ActiveJob";
import { Home } from "../screens/Home";
import { OrderTracking } from "../screens/OrderTracking";
import { ProviderHome } from "../screens/ProviderHome";
import { RateTrip } from "../screens/RateTrip";
import { useAppSelector } from "../state/hooks";
import { selectJob, selectMode, selectShownOrder } from "../state/selectors";

/** The state picks the screen, so a restart, a sign-in or Back can never show a step that is over. */
export function HomeTab() {
  const mode = useAppSelector(selectMode);
  const job = useAppSelector(selectJob);
  const order = useAppSelector(selectShownOrder);

  if (mode === "provider") return job ? <ActiveJob key={job.id} job={job} /> : <ProviderHome />;
  if (order?.status === "completed") return <RateTrip order={order} />;
  return order ? <OrderTracking key={order.id} order={order} /> : <Home />;
}
