import { deleteMyData, signOut } from "../state/thunks/account";
import { useAppDispatch, useAppSelector, useAsyncAction } from "../state/hooks";
import type { RootState } from "../state/reducer";
import { selectActiveOrder, selectJob, selectOffline } from "../state/selectors";
import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { FailureBanner } from "./FailureBanner";

function selectSignOutWarning(state: RootState): string {
  const { customer, provider } = state.trips.pending;
  if (customer || provider)
    return "Your last step hasn't reached the server yet, and will be lost.";
  if (selectJob(state))
    return "Your job stays yours, but the customer stops seeing where you are until you sign in again.";
  if (selectActiveOrder(state)) return "Your order stays active. Sign in again to follow it.";
  return "Unsent drafts are removed from this phone.";
}

export function SignOutDialog({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  return (
    <Dialog
      title="Sign out?"
      text={useAppSelector(selectSignOutWarning)}
      closeLabel="Stay signed in"
      onClose={onClose}
    >
      <Button kind="solid" label="Yes, sign out" onPress={() => dispatch(signOut())} />
    </Dialog>
  );
}

export function DeletionDialog({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  const offline = useAppSelector(selectOffline);
  const { run, busy, failure } = useAsyncAction(() => dispatch(deleteMyData()));
  return (
    <Dialog
      title="Delete your data?"
      text="You are signed out everywhere and can't sign in again. Your profile, vehicle, photos, addresses and comments are removed within 30 days. This can't be undone."
      closeLabel="Keep my account"
      busy={busy}
      onClose={onClose}
    >
      <FailureBanner failure={failure} onRetry={run} />
      <Button
        kind="destructive"
        label="Yes, delete my data"
        busy={busy}
        disabled={offline}
        onPress={run}
      />
    </Dialog>
  );
}
