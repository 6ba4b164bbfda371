/** Says why the user's position can't be used, what that means here, and how to mend it. */
import { useNavigation } from "@react-navigation/native";
import { simulatePosition } from "../state/simulation";
import { useAppDispatch, useAppSelector } from "../state/hooks";
import { selectOutsideRegion, selectRegion } from "../state/selectors";
import { Banner } from "../ui/Banner";
import { FlaskConicalIcon, LocateFixedIcon } from "../ui/icons";
import { LOCATION_PROBLEMS } from "../wording/locationProblems";
import { useSettingsAction } from "./useSettingsAction";

const CONSEQUENCES = {
  ordering: "You can still type an address or pin it on the map.",
  offline: "You can't go online without it.",
  online: "You get no new orders until it is back.",
  booked: "You will need it for your booking.",
  job: "The customer can't see you, but the steps still work.",
} as const;

export function LocationBanner({ situation }: { situation: keyof typeof CONSEQUENCES }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const settings = useSettingsAction();
  const region = useAppSelector(selectRegion);
  const outside = useAppSelector(selectOutsideRegion);
  const access = useAppSelector((state) => state.position.access);
  const problem = useAppSelector((state) => state.position.problem);

  const unasked = access === "unasked";
  const explain = () => navigation.navigate("PermissionExplainer", { thenGoOnline: false });
  const ask = { label: "Use my location", onPress: explain };
  const allow = access === "refused" ? ask : settings;

  return (
    <>
      {unasked && situation !== "offline" && (
        <Banner
          tint="neutral"
          icon={LocateFixedIcon}
          text={
            situation === "ordering"
              ? "Start from where you are."
              : `Location isn't allowed yet. ${CONSEQUENCES[situation]}`
          }
          action={ask}
        />
      )}
      {problem && !unasked && (
        <Banner
          tint="caution"
          text={`${LOCATION_PROBLEMS[problem]}. ${CONSEQUENCES[situation]}`}
          action={problem === "denied" || problem === "approximate" ? allow : null}
          testID="location-banner"
        />
      )}
      {outside && !problem && (
        <Banner
          tint="caution"
          text={`You are outside ${region?.name}, where this service runs.`}
          testID="region-banner"
        />
      )}
      {region?.demo && (outside || problem || unasked) && (
        <Banner
          tint="neutral"
          icon={FlaskConicalIcon}
          text={`This is a demo. Pretend to be in ${region.name}.`}
          action={{ label: "Simulate position", onPress: () => dispatch(simulatePosition(true)) }}
        />
      )}
    </>
  );
}
