import clsx from "clsx";
import { memo } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { colors, type ColorName } from "../theme";

const LOOKS = {
  hero: "font-bold text-hero tracking-[-1px]",
  title: "font-bold text-title tracking-[-0.5px]",
  price: "font-bold text-price tracking-[-0.3px]",
  section: "font-bold text-section tracking-[-0.3px]",
  lead: "font-semibold text-lead",
  strong: "font-semibold text-body",
  body: "font-regular text-body",
  label: "font-semibold text-caption",
  caption: "font-regular text-caption",
  credit: "font-regular text-overline",
  overline: "font-bold text-overline uppercase tracking-[1.2px]",
} as const;

/** Text that is large already grows less with the phone's setting, to leave room for the rest. */
const MOST_GROWTH: Partial<Record<keyof typeof LOOKS, number>> = {
  hero: 1.2,
  title: 1.2,
  price: 1.5,
  section: 1.5,
};

interface Props extends Omit<TextProps, "style"> {
  look?: keyof typeof LOOKS;
  color?: ColorName;
}

/** All text goes through here, because text without a font class isn't Inter. */
export const Text = memo(function Text({
  look = "body",
  color = "black",
  className,
  ...props
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[look]}
      // A browser would otherwise keep text in a row as wide as its longest word.
      className={clsx("web:min-w-0", LOOKS[look], className)}
      style={{ color: colors[color] }}
      {...props}
    />
  );
});
