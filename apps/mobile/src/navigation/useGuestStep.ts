import { useNavigation, type InitialState } from "@react-navigation/native";
import { useEffect } from "react";
import { useAppDispatch } from "../state/hooks";
import { guestStepSet, type GuestStep } from "../state/slices/drafts";

/** Has a restart open this screen again, until the guest leaves it. */
export function useGuestStep({ name, params }: GuestStep) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  useEffect(() => {
    dispatch(guestStepSet({ name, params } as GuestStep));
    // Not on unmounting, which also happens when Android ends the app.
    return navigation.addListener("beforeRemove", () => dispatch(guestStepSet(null)));
  }, [name, params, dispatch, navigation]);
}

/** The screens that lead to a step, so that Back works as it did before the restart. */
export function stackUpTo(step: GuestStep): InitialState {
  const between =
    step.name === "UserData"
      ? [{ name: "RegistrationChoice" }]
      : ["SignIn", "ForgotPassword"].map((name) => ({ name, params: step.params }));
  return { routes: [{ name: "Welcome" }, ...between, step] };
}
