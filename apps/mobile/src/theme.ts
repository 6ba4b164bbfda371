/** Design tokens. Tailwind's classes are generated from them. */

export const colors = {
  paper: "#FFFFFF",
  mist: "#F4F4F4",
  line: "#E5E7EB",
  coal: "#111111",
  night: "#0B0B0F",
  /** Secondary text on paper. */
  stone: "#6B7280",
  /** Secondary text on mist, where stone falls under 4.5:1. */
  graphite: "#565D6B",
  /** Secondary text on coal. */
  silver: "#C9CDD4",
  action: "#D62828",
  actionWash: "#FEE2E2",
  actionDeep: "#B01F1F",
  go: "#16A34A",
  goWash: "#DCFCE7",
  goDeep: "#166534",
  cautionWash: "#FEF3C7",
  cautionDeep: "#92400E",
  beacon: "#2563EB",
  beaconWash: "#E8F0FE",
  beaconDeep: "#1E40AF",
  star: "#FF6A00",
} as const;

export type ColorName = keyof typeof colors;

export const mapColors = {
  land: "#EEF0F2",
  road: colors.paper,
  majorRoad: colors.paper,
  motorway: "#FDEBC8",
  casing: "#D5D9DF",
  label: "#5B6370",
  halo: colors.paper,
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
