import { modeChosen } from "../../state/slices/session";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { selectActiveJob } from "../../state/selectors";
import { Banner } from "../../ui/Banner";
import { TruckIcon } from "../../ui/icons";

/** Keeps a job in sight while its driver is in customer mode. */
export function JobReminder() {
  const dispatch = useAppDispatch();
  if (!useAppSelector((state) => selectActiveJob(state) !== null)) return null;
  return (
    <Banner
      tint="good"
      icon={TruckIcon}
      text="Your job is still running."
      action={{ label: "Open job", onPress: () => dispatch(modeChosen("provider")) }}
    />
  );
}
