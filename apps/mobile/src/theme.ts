/** Design tokens. Tailwind's classes are generated from them. */

export const colors = {
  white: "#FFFFFF",
  fill: "#F4F4F4",
  divider: "#E5E7EB",
  black: "#111111",
  backdrop: "#0B0B0F",
  /** Secondary text on white. */
  muted: "#6B7280",
  /** Secondary text on a fill, where `muted` falls under 4.5:1. */
  mutedOnFill: "#565D6B",
  mutedOnBlack: "#C9CDD4",
  primary: "#D62828",
  primaryTint: "#FEE2E2",
  primaryText: "#B01F1F",
  success: "#16A34A",
  successTint: "#DCFCE7",
  successText: "#166534",
  warningTint: "#FEF3C7",
  warningText: "#92400E",
  info: "#2563EB",
  infoTint: "#E8F0FE",
  infoText: "#1E40AF",
  star: "#FF6A00",
} as const;

export type ColorName = keyof typeof colors;

export const mapColors = {
  land: "#EEF0F2",
  road: colors.white,
  majorRoad: colors.white,
  motorway: "#FDEBC8",
  casing: "#D5D9DF",
  label: "#5B6370",
  halo: colors.white,
} as const;

export const routeColors = {
  trip: { ahead: colors.primary, driven: "#F0B4B4" },
  approach: { ahead: colors.info, driven: "#B5C9F7" },
} as const;

export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

/** Size and line height. */
export const textSizes = {
  hero: ["36px", "42px"],
  title: ["28px", "34px"],
  price: ["22px", "28px"],
  section: ["20px", "26px"],
  lead: ["16px", "22px"],
  body: ["15px", "21px"],
  caption: ["13px", "18px"],
  overline: ["11px", "16px"],
} as const;

/** Lifts a control off the map. */
export const floating = { boxShadow: "0 2px 10px rgba(17, 17, 17, 0.16)" } as const;
