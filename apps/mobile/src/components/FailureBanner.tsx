import { isRetryable, type CallFailure } from "../state/failures";
import { Banner } from "../ui/Banner";

/** A failed call's message, with a retry if trying again can help. */
export function FailureBanner({
  failure,
  onRetry,
}: {
  failure: CallFailure | null;
  onRetry?(): void;
}) {
  if (!failure) return null;
  const action = onRetry && isRetryable(failure) ? { label: "Retry", onPress: onRetry } : null;
  return <Banner tint="bad" text={failure.message} action={action} testID="failure" />;
}
