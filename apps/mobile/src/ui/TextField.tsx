import clsx from "clsx";
import { use, useState, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { colors } from "../theme";
import { EyeIcon, EyeOffIcon } from "./icons";
import { Labelled, type FieldNotes } from "./Labelled";
import { Locked } from "./Locked";
import { RoundButton } from "./RoundButton";

export type TextFieldProps = FieldNotes & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({
  label,
  help,
  error,
  secureTextEntry,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const locked = use(Locked);
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Labelled label={label} help={help} error={error}>
      <View
        className={clsx(
          "flex-row items-center rounded-xl border",
          error ? "border-primary" : focused ? "border-black" : "border-divider",
          locked && "opacity-40",
        )}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          editable={!locked}
          placeholderTextColor={colors.muted}
          secureTextEntry={secureTextEntry && !revealed}
          textAlignVertical={input.multiline ? "top" : "center"}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          className={clsx(
            "min-w-0 flex-1 px-3.5 py-3 font-regular text-[16px] text-black web:outline-none",
            input.multiline ? "min-h-20" : "min-h-12",
          )}
          {...input}
        />
        {secureTextEntry && (
          <RoundButton
            label={revealed ? "Hide what is typed" : "Show what is typed"}
            icon={revealed ? EyeOffIcon : EyeIcon}
            fill="bare"
            color="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Labelled>
  );
}
