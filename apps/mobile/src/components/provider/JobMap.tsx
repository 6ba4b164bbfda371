import { useMemo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppSelector } from "../../state/hooks";
import { selectLegKey, selectLegProgress, selectPoint, type Job } from "../../state/selectors";
import { useRoute } from "../../state/useRoute";
import { TripMap } from "../map/TripMap";

/** Follows the driver along the leg; shows the whole trip while there is none to drive. */
export function JobMap({ job }: { job: Job }) {
  const { top } = useSafeAreaInsets();
  const me = useAppSelector(selectPoint);
  const driving = useAppSelector((state) => selectLegKey(state) !== null);
  const progress = useAppSelector(selectLegProgress);
  const trip = useRoute(job.pickup, job.dropoff);
  const covered = useMemo(() => ({ top, bottom: 20 }), [top]);
  const showTrip = !driving || (job.status === "in_progress" && !progress);

  return (
    <TripMap
      subject={job.status}
      focus={driving && me ? [me] : [job.pickup, job.dropoff, ...(trip.path ?? [])]}
      pickup={job.status === "in_progress" ? null : job.pickup}
      dropoff={driving && job.status === "accepted" ? null : job.dropoff}
      moving={me}
      path={showTrip ? trip.path : progress?.path}
      covered={covered}
    />
  );
}
