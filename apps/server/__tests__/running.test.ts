import { once } from "node:events";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { Agent, request } from "node:http";
import { get as getOverTls } from "node:https";
import { join } from "node:path";
import { DAY_MS } from "@ride-cargo/core";
import { describe, expect, test, vi } from "vitest";
import { makeCertificate } from "./support/certificate";
import { createClient } from "../demo/client";
import { makeCustomer, makeOrder, registration } from "./support/makers";
import {
  freshEnv,
  scratchFolder,
  spawnProcess,
  spawnServer,
  startReal,
} from "./support/realServer";

const HSTS = "strict-transport-security";

describe("TLS", () => {
  test("a certificate gives HTTPS with HSTS", async () => {
    const env = await freshEnv();
    const { TLS_CERT, TLS_KEY } = await makeCertificate("127.0.0.1");
    const { url } = await startReal({ ...env, TLS_CERT, TLS_KEY });
    const ca = await readFile(TLS_CERT);
    for (const path of ["/health", "/nowhere", "/%zz"]) {
      const [response] = await once(getOverTls(url + path, { ca }), "response");
      expect(response.resume().headers[HSTS]).toBe("max-age=31536000");
    }
    await expect(startReal({ ...env, TLS_CERT, TLS_KEY: TLS_CERT })).rejects.toThrow(
      /TLS_KEY must/,
    );
  });

  test.each([
    ["loopback", "https", true],
    ["loopback", "http", false],
    ["192.0.2.9", "https", false],
    ["", "https", false],
  ])("TRUST_PROXY=%s and forwarded %s: HSTS is %s", async (TRUST_PROXY, protocol, expected) => {
    const { guest } = await startReal({ ...(await freshEnv()), TRUST_PROXY });
    const response = await guest.request("/health", { headers: { "x-forwarded-proto": protocol } });
    expect(response.headers.has(HSTS)).toBe(expected);
  });
});

test("the browser build is served with a policy, compressed, and cached where hashed", async () => {
  const webDir = await scratchFolder();
  const bundle = `/js/index-${"0a".repeat(16)}.js`;
  await mkdir(join(webDir, "js"));
  await writeFile(join(webDir, "index.html"), "<title>Ride Cargo</title>");
  await writeFile(join(webDir, bundle), "void 0;".repeat(1000));
  const { guest } = await startReal(await freshEnv(), { webDir, demo: true });

  const page = await guest.request("/");
  expect(await page.text()).toContain("Ride Cargo");
  expect(page.headers.get("cache-control")).toBe("no-cache");
  expect(page.headers.get("content-security-policy")).toContain("worker-src 'self' blob:");
  const { headers } = await guest.request(bundle);
  expect(headers.get("cache-control")).toContain("immutable");
  expect(headers.has("content-encoding")).toBe(true);
  expect((await (await guest.request("/missing.js")).json()).code).toBe("not_found");

  const region = await guest.send("region");
  expect(region.result.demo).toBe(true);
  expect(region.headers.has("content-security-policy")).toBe(false);
});

test("a port in use is explained", async () => {
  const env = await freshEnv();
  const PORT = new URL((await startReal(env)).url).port;
  await expect(startReal({ ...env, PORT })).rejects.toThrow(/Choose another PORT.*EADDRINUSE/);
});

test("a wrong setting ends the process with its message alone", async () => {
  const { exited, output } = spawnProcess({ PORT: "http" }, "../../src/commands/main.ts");
  expect([await exited, output()]).toEqual([1, "PORT must be a number from 0 to 65535\n"]);
});

test.each(["SIGINT", "SIGTERM"])("%s lets a request in flight finish", async (signal) => {
  const server = await spawnServer(await freshEnv());
  const body = JSON.stringify(await registration(server));
  const sending = request(`${server.url}/auth/register`, {
    method: "POST",
    agent: new Agent({ keepAlive: true }),
    headers: { "content-type": "application/json", expect: "100-continue" },
  });
  await once(sending, "continue");

  server.child.kill(signal);
  await vi.waitFor(() => expect(server.guest.request("/health")).rejects.toThrow(), 20_000);
  const [response] = await once(sending.end(body), "response");
  expect(response.resume().statusCode).toBe(201);
  expect(await server.exited).toBe(0);
});

test("the stand-in process can be moved in time, read and reset", async () => {
  const server = await spawnServer({}, "serveStandIn.ts");
  const control = (path, body = {}) =>
    createClient(server.url).request(`/stand-in/${path}`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(body),
    });
  const customer = await makeCustomer(server);
  const { id } = await makeOrder(customer);
  await control("advance", { ms: DAY_MS });
  expect((await customer.read(id)).status).toBe("expired");
  await server.guest.call("forgotPassword", { body: { email: customer.user.email } });
  const mails = await (await server.guest.request("/stand-in/mail")).json();
  expect(mails).toMatchObject([{ to: customer.user.email }]);
  await control("reset");
  expect((await customer.send("me")).status).toBe(401);
});
