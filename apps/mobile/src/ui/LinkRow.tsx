import { Children, Fragment, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Rule } from "./Card";
import { Glyph } from "./Glyph";
import { ChevronRightIcon, type Icon } from "./icons";
import { Txt } from "./Txt";

interface Props {
  icon: Icon;
  label: string;
  detail?: string;
  destructive?: boolean;
  onPress(): void;
  testID?: string;
}

export function LinkRow({ icon, label, detail, destructive, onPress, testID }: Props) {
  const color = destructive ? "action" : "coal";
  return (
    <Pressable
      role="button"
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={() => onPress()}
      testID={testID}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
    >
      <Glyph icon={icon} color={color} />
      <View className="flex-1">
        <Txt look="strong" color={color}>
          {label}
        </Txt>
        {detail ? (
          <Txt look="caption" color="stone">
            {detail}
          </Txt>
        ) : null}
      </View>
      <Glyph icon={ChevronRightIcon} size={18} color="stone" />
    </Pressable>
  );
}

export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-xl border border-line">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Rule />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
