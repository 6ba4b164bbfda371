import { useAppDispatch, useAppSelector, useAsyncAction } from "../../state/hooks";
import { selectSimulating, takeWrongTurn } from "../../state/simulation";
import { SignpostIcon } from "../../ui/icons";
import { RoundButton } from "../../ui/RoundButton";

/** Only with the demo's simulated position. */
export function WrongTurnButton() {
  const dispatch = useAppDispatch();
  const { run, busy } = useAsyncAction(() => dispatch(takeWrongTurn()));
  if (!useAppSelector(selectSimulating)) return null;
  return (
    <RoundButton
      label="Take a wrong turn"
      icon={SignpostIcon}
      fill="floating"
      disabled={busy}
      onPress={run}
    />
  );
}
