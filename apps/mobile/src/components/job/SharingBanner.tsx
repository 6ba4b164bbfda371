import { useAppSelector } from "../../state/hooks";
import { selectSharingProblem } from "../../state/selectors";
import { Banner } from "../../ui/Banner";
import { LocationBanner } from "../LocationBanner";

/** Tells a driver whose position isn't reaching the customer. With no connection, `Notices` does. */
export function SharingBanner() {
  if (useAppSelector(selectSharingProblem) !== "report") return <LocationBanner situation="job" />;
  return (
    <Banner
      tint="caution"
      text="The customer can't see you: your position isn't getting through."
    />
  );
}
