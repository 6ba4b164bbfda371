import { ActiveJob } from "../screens/ActiveJob";
import { Home } from "../screens/Home";
import { OrderTracking } from "../screens/OrderTracking";
import { ProviderHome } from "../screens/ProviderHome";
import { RateTrip } from "../screens/RateTrip";
import { useAppSelector } from "../state/hooks";
import { selectCanProvide, selectJob, selectMode, selectShownOrder } from "../state/selectors";
import { Preload } from "./Preload";
import { Turn } from "./Scene";

// Made once, so that a change of mode renders neither again.
const HOME = <Home />;
const PROVIDER_HOME = <ProviderHome />;

export function HomeTab() {
  return (
    <>
      <CurrentStep />
      <Preload name="History" />
      <Preload name="Profile" />
    </>
  );
}

/** The state picks the screen, so a restart, a sign-in or Back can never show a step that is over. */
function CurrentStep() {
  const driving = useAppSelector(selectMode) === "provider";
  const canDrive = useAppSelector(selectCanProvide);
  const job = useAppSelector(selectJob);
  const order = useAppSelector(selectShownOrder);

  if (driving && job) return <ActiveJob key={job.id} job={job} />;
  if (!driving && order?.status === "completed") return <RateTrip order={order} />;
  if (!driving && order) return <OrderTracking key={order.id} order={order} />;
  return (
    <>
      <Turn taken={!driving}>{HOME}</Turn>
      {canDrive && <Turn taken={driving}>{PROVIDER_HOME}</Turn>}
    </>
  );
}
