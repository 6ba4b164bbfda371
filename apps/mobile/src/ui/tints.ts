/** A pale fill with the text colour that keeps 4.5:1 on it. */
export const TINTS = {
  neutral: { fill: "bg-mist", dot: "bg-graphite", color: "graphite" },
  info: { fill: "bg-beaconWash", dot: "bg-beaconDeep", color: "beaconDeep" },
  good: { fill: "bg-goWash", dot: "bg-goDeep", color: "goDeep" },
  caution: { fill: "bg-cautionWash", dot: "bg-cautionDeep", color: "cautionDeep" },
  bad: { fill: "bg-actionWash", dot: "bg-actionDeep", color: "actionDeep" },
} as const;

export type Tint = keyof typeof TINTS;
