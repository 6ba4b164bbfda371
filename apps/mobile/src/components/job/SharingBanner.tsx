import { useAppSelector } from "../../state/hooks";
import { selectSharingProblem } from "../../state/selectors";
import { Banner } from "../../ui/Banner";
import { LocationBanner } from "../LocationBanner";

const CAUSES = {
  connection: "The customer can't see you until the connection is back.",
  report: "The customer can't see you: your position isn't getting through.",
} as const;

/** Tells a driver whose position isn't reaching the customer. */
export function SharingBanner() {
  const problem = useAppSelector(selectSharingProblem);
  if (!problem || problem === "location") return <LocationBanner situation="job" />;
  return <Banner tint="caution" text={CAUSES[problem]} testID="sharing-banner" />;
}
