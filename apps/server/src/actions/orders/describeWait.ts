import { MINUTE_MS } from "@ride-cargo/core";

/** Such as "2 h 5 min", rounded up. A wait reads right in every time zone. */
export function describeWait(ms: number) {
  const total = Math.ceil(ms / MINUTE_MS);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(" ");
}
