import { Accuracy } from "expo-location";

/** iOS ignores `timeInterval`, and reports about once a second. */
export const WATCH_OPTIONS = {
  presence: { accuracy: Accuracy.High, timeInterval: 2000 },
  guidance: { accuracy: Accuracy.BestForNavigation, timeInterval: 1000 },
};
