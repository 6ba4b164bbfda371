import { useAppSelector } from "../../state/hooks";
import { Text } from "../../ui/Text";

export function StepRetryNote() {
  if (!useAppSelector((state) => state.trips.pending.provider?.retrying)) return null;
  return (
    <Text
      look="caption"
      color="warningText"
      role="status"
      className="text-center"
      testID="step-retrying"
    >
      The step is saved and being retried.
    </Text>
  );
}
