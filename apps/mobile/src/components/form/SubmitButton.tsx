import { useFormState, useWatch, type FieldValues } from "react-hook-form";
import { isRetryable } from "../../state/failures";
import { Button } from "../../ui/Button";
import { Text } from "../../ui/Text";
import { FailureBanner } from "../FailureBanner";
import type { DraftForm } from "./useDraftForm";

interface Props<Typed extends FieldValues, Parsed> {
  form: DraftForm<Typed, Parsed>;
  label: string;
  disabled?: boolean;
}

/** Disabled until the form is valid, and says what is missing unless a field already does. */
export function SubmitButton<Typed extends FieldValues, Parsed>({
  form,
  label,
  disabled,
}: Props<Typed, Parsed>) {
  const { control, schema, failure, busy, submit } = form;
  const problem = schema.safeParse(useWatch({ control })).error?.issues[0];
  const { errors } = useFormState({ control });
  const unexplained = problem && !disabled && !(String(problem.path[0]) in errors);
  return (
    <>
      <FailureBanner failure={failure} />
      {unexplained && (
        <Text look="caption" color="muted" className="text-center">
          {problem.message}
        </Text>
      )}
      <Button
        label={failure && isRetryable(failure) ? "Try again" : label}
        busy={busy}
        disabled={disabled || problem !== undefined}
        onPress={submit}
        testID="submit"
      />
    </>
  );
}
