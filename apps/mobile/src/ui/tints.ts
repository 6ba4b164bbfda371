/** A pale fill with the text colour that keeps 4.5:1 on it. */
export const TINTS = {
  neutral: { fill: "bg-fill", dot: "bg-mutedOnFill", color: "mutedOnFill" },
  info: { fill: "bg-infoTint", dot: "bg-infoText", color: "infoText" },
  good: { fill: "bg-successTint", dot: "bg-successText", color: "successText" },
  caution: { fill: "bg-warningTint", dot: "bg-warningText", color: "warningText" },
  bad: { fill: "bg-primaryTint", dot: "bg-primaryText", color: "primaryText" },
} as const;

export type Tint = keyof typeof TINTS;
