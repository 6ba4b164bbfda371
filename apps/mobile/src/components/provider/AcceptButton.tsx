import { useAppSelector } from "../../state/hooks";
import { selectOffline } from "../../state/selectors";
import { Button } from "../../ui/Button";
import { useTimeout } from "../../hooks/useTimeout";

/** It appears where a row was, and a double tap on that row must not take the job unread. */
const LOCKED_AT_FIRST_MS = 400;

export function AcceptButton({
  busy,
  disabled,
  onPress,
}: {
  busy: boolean;
  disabled: boolean;
  onPress(): void;
}) {
  const offline = useAppSelector(selectOffline);
  const unlocked = useTimeout(LOCKED_AT_FIRST_MS);
  return (
    <Button
      label="Accept"
      busy={busy}
      disabled={disabled || offline || !unlocked}
      onPress={onPress}
    />
  );
}
