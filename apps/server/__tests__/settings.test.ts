import { resolve } from "node:path";
import { expect, test } from "vitest";
import { readSettings } from "../src/settings";

test("the defaults need no set-up, and a blank setting is not set", () => {
  expect(readSettings({ PORT: " ", SMTP_URL: "" })).toEqual({
    port: 3000,
    host: "127.0.0.1",
    tls: null,
    trustProxy: null,
    dataDir: resolve("data"),
    databaseUrl: null,
    regionFile: null,
    currency: "EUR",
    priceScale: 1,
    supportContact: null,
    trafficFactor: 1.3,
    smtpUrl: null,
    mailFrom: null,
    orderExpiryMs: 600_000,
    rateLimits: true,
  });
});

test.each(["0.0.0.0", "::", "192.0.2.1", "127.0.0.1.example.com"])(
  "HOST=%s is refused without TLS or a named proxy",
  (HOST) => {
    expect(() => readSettings({ HOST })).toThrow(/^HOST is not loopback, so it needs TLS/);
    expect(readSettings({ HOST, TLS_CERT: "cert.pem", TLS_KEY: "key.pem" }).host).toBe(HOST);
    const { trustProxy } = readSettings({ HOST, TRUST_PROXY: "192.0.2.9, 10.0.0.0/8" });
    expect(trustProxy).toEqual(["192.0.2.9", "10.0.0.0/8"]);
  },
);

test.each(["localhost", "::1", "127.0.0.2"])("HOST=%s may be plain HTTP", (HOST) => {
  expect(readSettings({ HOST }).tls).toBeNull();
});

test.each([
  [" Help@Example.com", "help@example.com"],
  ["+46 70-174 06 05", "+46701740605"],
])("SUPPORT_CONTACT=%s is ready for a link", (SUPPORT_CONTACT, contact) => {
  expect(readSettings({ SUPPORT_CONTACT }).supportContact).toBe(contact);
});

test.each([
  ["PORT", "http", "PORT must be a number from 0 to 65535"],
  ["TLS_CERT", "cert.pem", "Set both TLS_CERT and TLS_KEY"],
  ["TRUST_PROXY", "true", "TRUST_PROXY must list the proxy's addresses"],
  ["DATABASE_URL", "mysql://host", "DATABASE_URL must start with postgres://"],
  ["CURRENCY", "€", "CURRENCY must be a three-letter code"],
  ["PRICE_SCALE", "0", "PRICE_SCALE must be a number from 0.01"],
  ["PRICE_SCALE", "17,500", "PRICE_SCALE must be a number"],
  ["SUPPORT_CONTACT", "070 174 06 05", "SUPPORT_CONTACT must be an e-mail address, or a phone"],
  ["TRAFFIC_FACTOR", "0", "TRAFFIC_FACTOR must be a number from 0.1 to 10"],
  ["SMTP_URL", "mail.example.com:587", "SMTP_URL must look like"],
  ["ORDER_EXPIRY_SECONDS", "-1", "ORDER_EXPIRY_SECONDS must be a number"],
  ["RATE_LIMITS", "no", "RATE_LIMITS must be on or off"],
])("%s=%s is refused by name", (name, value, message) => {
  expect(() => readSettings({ [name]: value })).toThrow(message);
});
