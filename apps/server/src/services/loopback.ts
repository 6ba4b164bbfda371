import { isIPv4 } from "node:net";

/** Takes a host as a setting or a URL spells it. */
export const isLoopback = (host: string) =>
  ["localhost", "::1", "[::1]"].includes(host.toLowerCase()) ||
  (isIPv4(host) && host.startsWith("127."));
