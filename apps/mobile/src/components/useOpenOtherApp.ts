import { reportFault } from "../services/faults";
import { announce } from "../state/thunks/account";
import { useAppDispatch } from "../state/hooks";

/** Opens another app, and tells the user what to do instead if the phone has none for the job. */
export function useOpenOtherApp() {
  const dispatch = useAppDispatch();
  return (opening: Promise<unknown>, instead: string) =>
    void opening.catch((error: unknown) => {
      reportFault(error);
      dispatch(announce("No app could open that", instead));
    });
}
