export interface DateTimeProps {
  label: string;
  /** ISO 8601, or "" while a typed date is incomplete. Shown in the device's zone. */
  value: string;
  /** The value in words. */
  shown: string;
  earliest: Date;
  latest: Date;
  onChange(value: string): void;
}
