import { useMemo, useState } from "react";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import {
  nextStopOf,
  selectPoint,
  selectPreparedRoute,
  selectProgress,
  type Job,
} from "../../state/selectors";
import { voiceMutedSet } from "../../state/slices/phone";
import { NavigationIcon, RouteIcon, Volume2Icon, VolumeXIcon } from "../../ui/icons";
import { RoundButton } from "../../ui/RoundButton";
import { ArrowMarker } from "../map/markers";
import { RouteLines } from "../map/RouteLines";
import { TripMap } from "../map/TripMap";
import { WrongTurnButton } from "./WrongTurnButton";

/** A block or two ahead in town, and a kilometre on a motorway. In steps, so that it doesn't pump. */
function zoomFor(speedMps: number) {
  const fastness = Math.min(Math.max((speedMps - 8) / 22, 0), 1);
  return 16 - Math.round(fastness * 7) / 4;
}

/** Follows the driver from behind, or shows the whole leg. */
export function JobMap({ job }: { job: Job }) {
  const me = useAppSelector(selectPoint);
  const path = useAppSelector(selectPreparedRoute)?.path;
  const progress = useAppSelector(selectProgress);
  const end = nextStopOf(job);
  const [overviewOf, setOverviewOf] = useState<typeof end | null>(null);
  const overview = overviewOf === end;
  const camera = useMemo(
    () =>
      progress && {
        centre: progress.point,
        heading: progress.heading,
        zoom: zoomFor(progress.motion.speedMps),
      },
    [progress],
  );

  return (
    <TripMap
      subject={`${end} ${overview}`}
      camera={overview ? null : camera}
      focus={camera && !overview ? [camera.centre] : [me, job[end], ...(path ?? [])]}
      {...{ [end]: job[end] }}
      moving={progress ? null : me}
      controls={
        <>
          <WrongTurnButton />
          <RoundButton
            label={overview ? "Follow my position" : "Show the whole route"}
            icon={overview ? NavigationIcon : RouteIcon}
            fill="floating"
            onPress={() => setOverviewOf(overview ? null : end)}
          />
          <MuteButton />
        </>
      }
    >
      {path && (
        <RouteLines
          path={path}
          segment={progress?.segment ?? 0}
          point={progress?.matched && !progress.offRoute ? progress.point : null}
          tint="trip"
          width={7}
        />
      )}
      {progress && <ArrowMarker point={progress.point} heading={progress.heading} />}
    </TripMap>
  );
}

function MuteButton() {
  const dispatch = useAppDispatch();
  const muted = useAppSelector((state) => state.phone.voiceMuted);
  return (
    <RoundButton
      label={muted ? "Unmute the voice" : "Mute the voice"}
      icon={muted ? VolumeXIcon : Volume2Icon}
      color={muted ? "primary" : "black"}
      fill="floating"
      onPress={() => dispatch(voiceMutedSet(!muted))}
    />
  );
}
