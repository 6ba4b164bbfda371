import { useOpened } from "../../navigation/opening";
import { useAppSelector } from "../../state/hooks";
import { selectOffline } from "../../state/selectors";
import { Button } from "../../ui/Button";
import { useSteady } from "../../ui/useSteady";

/** It appears where a row was, and a double tap on that row must not take the job unread. */
const LOCKED_AT_FIRST_MS = 400;

export function AcceptButton({ busy, onPress }: { busy: boolean; onPress(): void }) {
  const offline = useAppSelector(selectOffline);
  const unlocked = useSteady(useOpened(), LOCKED_AT_FIRST_MS, false);
  return <Button label="Accept" busy={busy} disabled={offline || !unlocked} onPress={onPress} />;
}
