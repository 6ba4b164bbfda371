import { useAppSelector } from "../../state/hooks";
import { selectLeg, selectLegProgress, selectSharing, type Job } from "../../state/selectors";
import { Banner } from "../../ui/Banner";
import { Tile, TileRow } from "../../ui/Tile";
import { distance, minutes } from "../../wording/quantities";
import { dayAndTime } from "../../wording/times";
import { WaitingTile } from "../Timers";

/** What matters at this step: the way left to drive, the wait, or the booked time. */
export function JobFigures({ job }: { job: Job }) {
  const underWay = useAppSelector(selectSharing);
  const progress = useAppSelector(selectLegProgress);
  const noRoute = useAppSelector((state) => selectLeg(state)?.route === null);
  const booked = job.status === "accepted" && job.scheduledAt;

  return (
    <>
      {booked && (
        <Banner
          tint="neutral"
          title={`Pickup on ${dayAndTime(booked)}`}
          text={
            underWay
              ? "The customer can now see your position."
              : "Your position is shared from an hour before."
          }
        />
      )}
      {noRoute && <Banner tint="caution" text="No route from where you are. Try Navigate." />}
      {job.status === "arrived" && job.arrivedAt ? (
        <TileRow>
          <WaitingTile since={job.arrivedAt} />
          <Tile label="Trip" value={distance(job.distanceKm)} />
        </TileRow>
      ) : (
        underWay && (
          <TileRow>
            <Tile label="ETA" value={progress ? minutes(progress.etaMin) : "–"} testID="job-eta" />
            <Tile
              label="Distance"
              value={progress ? distance(progress.distanceKm) : "–"}
              testID="job-distance"
            />
          </TileRow>
        )
      )}
    </>
  );
}
