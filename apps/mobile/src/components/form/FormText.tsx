import { memo, useState } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { TextField, type TextFieldProps } from "../../ui/TextField";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";

export interface FieldOf<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  name: Path<Typed>;
}

/** Keyboard and autofill by kind of text. */
const TEXT_KINDS = {
  email: { inputMode: "email", autoComplete: "email", autoCapitalize: "none", autoCorrect: false },
  password: {
    secureTextEntry: true,
    autoComplete: "current-password",
    autoCapitalize: "none",
    autoCorrect: false,
  },
  newPassword: {
    secureTextEntry: true,
    autoComplete: "new-password",
    autoCapitalize: "none",
    autoCorrect: false,
    help: "At least 8 characters, with a digit",
  },
  name: { autoComplete: "name", autoCapitalize: "words", autoCorrect: false },
  phone: {
    inputMode: "tel",
    autoComplete: "tel",
    help: "With the country code, like +46 70 174 06 05",
  },
  code: { inputMode: "numeric", autoComplete: "one-time-code" },
  decimal: { inputMode: "decimal", autoComplete: "off" },
  whole: { inputMode: "numeric", autoComplete: "off" },
  word: { autoComplete: "off", autoCapitalize: "words", autoCorrect: false },
  plate: { autoComplete: "off", autoCapitalize: "characters", autoCorrect: false },
  sentences: { multiline: true, autoComplete: "off" },
} as const satisfies Record<string, Partial<TextFieldProps>>;

type Props<Typed extends FieldValues, Parsed> = FieldOf<Typed, Parsed> &
  Pick<TextFieldProps, "label" | "help" | "placeholder" | "onChangeText" | "onSubmitEditing"> & {
    kind: keyof typeof TEXT_KINDS;
    /** Shown while the field's value is null. */
    fallback?: string;
  };

export const TYPING_PAUSE_MS = 700;

function Field<Typed extends FieldValues, Parsed>({
  control,
  name,
  kind,
  fallback = "",
  ...props
}: Props<Typed, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text: string = value ?? fallback;
  const [focused, setFocused] = useState(false);
  // Half-typed text is nearly always invalid, so errors wait for a pause.
  const typing = useDebouncedValue(text, TYPING_PAUSE_MS) !== text && focused;
  return (
    <TextField
      {...TEXT_KINDS[kind]}
      onChangeText={onChange}
      {...props}
      ref={ref}
      value={text}
      error={typing ? undefined : fieldState.error?.message}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        onBlur();
      }}
    />
  );
}

// `memo` drops the type parameters.
export const FormText = memo(Field) as typeof Field;
