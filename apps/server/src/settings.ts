import { resolve } from "node:path";
import { DEFAULT_TARIFF, emailField, possiblePhoneField } from "@ride-cargo/core";
import { z } from "zod";
import { isLoopback } from "./services/loopback";

const numberFrom = (min: number, max: number) => {
  const message = `must be a number from ${min} to ${max}`;
  return z.coerce.number(message).min(min, message).max(max, message);
};

const path = z.string().transform((value) => resolve(value));

const proxies = z
  .string()
  .transform((list) => list.split(",").map((entry) => entry.trim()))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal("loopback")],
        "must list the proxy's addresses or ranges, like 10.0.0.2,10.1.0.0/16 or loopback",
      ),
    ),
  );

const environmentSchema = z
  .object({
    PORT: numberFrom(0, 65_535).int("must be a whole number").default(3000),
    HOST: z.string().default("127.0.0.1"),
    TLS_CERT: path.optional(),
    TLS_KEY: path.optional(),
    TRUST_PROXY: proxies.optional(),
    DATA_DIR: path.prefault("data"),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
      .optional(),
    REGION_FILE: path.optional(),
    CURRENCY: z
      .string()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, "must be a three-letter code, like EUR")
      .default(DEFAULT_TARIFF.currency),
    PRICE_SCALE: numberFrom(0.01, 1_000_000).default(DEFAULT_TARIFF.priceScale),
    SUPPORT_CONTACT: z
      .string()
      .transform((typed) => emailField.or(possiblePhoneField).safeParse(typed).data)
      .pipe(z.string("must be an e-mail address, or a phone number with its country code"))
      .optional(),
    TRAFFIC_FACTOR: numberFrom(0.1, 10).default(1.3),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        hostname: /./,
        error: "must look like smtp://user:password@host:587 or smtps://host",
      })
      .optional(),
    MAIL_FROM: z.string().includes("@", "must hold an e-mail address").optional(),
    ORDER_EXPIRY_SECONDS: numberFrom(1, 86_400).default(600),
    RATE_LIMITS: z
      .string()
      .toLowerCase()
      .pipe(z.enum(["on", "off"], "must be on or off"))
      .default("on"),
  })
  .refine((env) => !env.TLS_CERT === !env.TLS_KEY, "Set both TLS_CERT and TLS_KEY, or neither")
  .refine((env) => isLoopback(env.HOST) || env.TLS_CERT || env.TRUST_PROXY, {
    path: ["HOST"],
    error:
      "is not loopback, so it needs TLS: set TLS_CERT and TLS_KEY, or TRUST_PROXY to the address of the proxy that ends TLS",
  });

/** Throws an error that names each wrong setting. A blank one counts as not set. */
export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const lines = error.issues.map(({ path, message }) => [...path.slice(0, 1), message].join(" "));
    throw new Error(lines.join("\n"));
  }
  return {
    port: env.PORT,
    host: env.HOST,
    tls: env.TLS_CERT && env.TLS_KEY ? { certFile: env.TLS_CERT, keyFile: env.TLS_KEY } : null,
    trustProxy: env.TRUST_PROXY ?? null,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL ?? null,
    regionFile: env.REGION_FILE ?? null,
    currency: env.CURRENCY,
    priceScale: env.PRICE_SCALE,
    supportContact: env.SUPPORT_CONTACT ?? null,
    trafficFactor: env.TRAFFIC_FACTOR,
    smtpUrl: env.SMTP_URL ?? null,
    mailFrom: env.MAIL_FROM ?? null,
    orderExpiryMs: Math.round(env.ORDER_EXPIRY_SECONDS * 1000),
    rateLimits: env.RATE_LIMITS === "on",
  };
}

export type Settings = ReturnType<typeof readSettings>;
