import { useFormState, useWatch, type FieldValues } from "react-hook-form";
import { isRetryable } from "../../state/failures";
import { useAppSelector } from "../../state/hooks";
import { selectOffline } from "../../state/selectors";
import { Button } from "../../ui/Button";
import { Text } from "../../ui/Text";
import { FailureBanner } from "../FailureBanner";
import type { DraftForm } from "./useDraftForm";

interface Props<Typed extends FieldValues, Parsed extends FieldValues> {
  form: DraftForm<Typed, Parsed>;
  label: string;
  disabled?: boolean;
}

/** Disabled offline and until the form is valid. Says what is missing unless a field already does. */
export function SubmitButton<Typed extends FieldValues, Parsed extends FieldValues>({
  form,
  label,
  disabled,
}: Props<Typed, Parsed>) {
  const { control, schema, failure, busy, submit } = form;
  const offline = useAppSelector(selectOffline);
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
        disabled={disabled || offline || problem !== undefined}
        onPress={submit}
        testID="submit"
      />
    </>
  );
}
