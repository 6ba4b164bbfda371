import type { ReactNode } from "react";
import { View } from "react-native";
import { Glyph } from "./Glyph";
import type { Icon } from "./icons";
import { Txt } from "./Txt";

interface Props {
  icon: Icon;
  title: string;
  text: string;
  children?: ReactNode;
}

/** Stands where content would be, and says what to do next. */
export function Blank({ icon, title, text, children }: Props) {
  return (
    <View className="items-center gap-1 px-6 py-8">
      <View className="mb-2 size-16 items-center justify-center rounded-full bg-mist">
        <Glyph icon={icon} size={28} color="graphite" />
      </View>
      <Txt look="lead" className="text-center">
        {title}
      </Txt>
      <Txt color="stone" className="text-center">
        {text}
      </Txt>
      {children}
    </View>
  );
}
