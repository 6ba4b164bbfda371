import { useController, type FieldValues } from "react-hook-form";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { Banner } from "../../ui/Banner";
import { FormText, TYPING_PAUSE_MS, type FieldOf } from "./FormText";
import { likelyAddress } from "./likelyAddress";

/** An address that mail must reach. A likely slip is pointed out, and never refused. */
export function FormEmail<Typed extends FieldValues, Parsed>(
  props: FieldOf<Typed, Parsed> & { onSubmitEditing?(): void },
) {
  const { value, onChange } = useController(props).field;
  const typed: string = value;
  const suggestion = useDebouncedValue(typed, TYPING_PAUSE_MS) === typed && likelyAddress(typed);
  return (
    <>
      <FormText {...props} kind="email" label="E-mail" />
      {suggestion && (
        <Banner
          tint="caution"
          text={`Did you mean ${suggestion}?`}
          action={{ label: "Yes", onPress: () => onChange(suggestion) }}
        />
      )}
    </>
  );
}
