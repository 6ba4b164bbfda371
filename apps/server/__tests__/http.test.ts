import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { DAY_MS, ENDPOINTS, MINUTE_MS } from "@ride-cargo/core";
import { describe, expect, test } from "vitest";
import { createClient } from "../demo/client";
import { makeCustomer, makeJob } from "./support/makers";
import { useStandIn } from "./support/useStandIn";

const JSON_TYPE = "application/json";
const post = (body, type = JSON_TYPE) => ({
  method: "POST",
  headers: { "content-type": type },
  body,
});

describe("conventions", () => {
  const server = useStandIn();

  test("whatever is wrong with a request, the refusal has one shape", async () => {
    const cases = [
      ["/auth/login", post("{"), 400, "invalid", "not valid JSON"],
      ["/auth/login", post("null"), 400, "invalid", "JSON object"],
      ["/auth/login", post(""), 400, "invalid", "JSON object"],
      ["/auth/login", post("a=b", "text/plain"), 400, "invalid", JSON_TYPE],
      ["/auth/login", post("{}", "no type"), 400, "invalid", "malformed"],
      ["/auth/login", post(`"${"x".repeat(40_000)}"`), 413, "too_large", "32 kB"],
      ["/nowhere", {}, 404, "not_found", "Not found"],
      ["/me", { method: "DELETE" }, 404, "not_found", "Not found"],
      ["/orders/%zz", {}, 400, "invalid", "malformed"],
      ["/uploads/%00", {}, 404, "not_found", "photo"],
      ["/health", { headers: { cookie: "x".repeat(20_000) } }, 413, "too_large", "too large"],
    ];
    for (const [path, init, status, code, words] of cases) {
      const response = await server.guest.request(path, init);
      const body = { code, message: expect.stringContaining(words) };
      expect([path, response.status, await response.json()]).toEqual([path, status, body]);
    }
  });

  test("so has the answer to what is not HTTP", async () => {
    const socket = connect(Number(new URL(server.url).port), "127.0.0.1");
    socket.write("Hello\r\n\r\n");
    expect(await text(socket)).toMatch(/^HTTP\/1.1 400 .*\{"code":"invalid"/s);
  });

  test("a route needs a valid token unless the table says guest", async () => {
    const guarded = Object.values(ENDPOINTS).filter((endpoint) => !endpoint.guest);
    for (const client of [server.guest, createClient(server.url, "made-up")]) {
      for (const { method, path } of guarded) {
        expect([path, (await client.request(path, { method })).status]).toEqual([path, 401]);
      }
    }
  });

  test("a POST without a body works under any content type", async () => {
    const { provider, id } = await makeJob(server);
    const types = [JSON_TYPE, "application/x-www-form-urlencoded"];
    for (const init of [{ method: "POST" }, ...types.map((type) => post(undefined, type))]) {
      expect((await provider.request(`/orders/${id}/accept`, init)).status).toBe(200);
    }
  });

  test("an optional query value may be left blank, and a required one may not", async () => {
    const { provider } = await makeJob(server);
    const statuses = {
      "/orders?role=&status=&cursor=": 200,
      "/orders/open?lat=57.7&lng=11.9&radiusKm=&kind=&sort=": 200,
      "/places?q=&lat=&lng=": 200,
      "/orders/open?lat=&lng=": 400,
    };
    for (const [path, status] of Object.entries(statuses)) {
      expect([path, (await provider.request(path)).status]).toEqual([path, status]);
    }
  });

  test("Date tells the server's time, on refusals too", async () => {
    await server.advance(3 * DAY_MS);
    for (const path of ["/health", "/me", "/nowhere", "/%zz"]) {
      const date = Date.parse((await server.guest.request(path)).headers.get("date"));
      expect(Math.abs(date - server.clock.now())).toBeLessThan(MINUTE_MS);
    }
  });

  test("only loopback origins may call from a browser", async () => {
    const allowed = async (origin) => {
      const headers = { origin, "access-control-request-method": "PATCH" };
      const response = await server.guest.request("/me", { method: "OPTIONS", headers });
      expect(response.headers.get("access-control-allow-methods")).toContain("PATCH");
      return response.headers.get("access-control-allow-origin");
    };
    const origin = "http://localhost:8081";
    expect(await allowed(origin)).toBe(origin);
    expect(await allowed("http://localhost.example.com")).toBeNull();
    const { headers } = await server.guest.request("/me", { headers: { origin } });
    expect(headers.get("access-control-expose-headers")).toBe("Date, ETag");
  });

  test("/docs describes every endpoint, and nothing else", async () => {
    expect(await (await server.guest.request("/docs")).text()).toContain("Ride Cargo API");
    const { paths } = await (await server.guest.request("/docs/json")).json();
    const operations = Object.values(paths).flatMap((methods) => Object.values(methods));
    expect(operations.map((op) => op.operationId).sort()).toEqual(Object.keys(ENDPOINTS).sort());
    const { requestBody, responses } = paths["/auth/register"].post;
    expect(requestBody.content[JSON_TYPE].schema.required).toContain("photoUrl");
    expect(responses[409].content[JSON_TYPE].schema.properties.code.enum).toEqual(["email_taken"]);
    expect(paths["/orders/{id}"].get.responses).toHaveProperty("410");
    expect(paths["/presence"].put.responses[204].content).toBeUndefined();
  });
});

const report = (client) =>
  client.send("reportPerformance", {
    body: { platform: "web", samples: [{ event: "startup", durationMs: 900 }] },
  });

async function useUpRate(client) {
  for (let n = 0; n < ENDPOINTS.reportPerformance.rate.user; n++) {
    expect((await report(client)).status).toBe(204);
  }
}

describe("rate limits", () => {
  const server = useStandIn();

  test("count a signed-in call against its user, not its address, for a minute", async () => {
    const [heavy, neighbour] = [await makeCustomer(server), await makeCustomer(server)];
    await useUpRate(heavy);
    const refused = await report(heavy);
    expect(refused).toMatchObject({ status: 429, code: "rate_limited" });
    expect(Number(refused.headers.get("retry-after"))).toBeGreaterThan(0);
    for (const other of [neighbour, server.guest]) expect((await report(other)).status).toBe(204);
    expect((await heavy.send("me")).status).toBe(200);
    await server.advance(MINUTE_MS);
    expect((await report(heavy)).status).toBe(204);
  });

  test("count a guest's call against its address, whatever it claims", async () => {
    const statuses = [];
    for (let n = 0; n <= ENDPOINTS.forgotPassword.rate.address; n++) {
      const init = { method: "POST", headers: { "x-forwarded-for": `192.0.2.${n}` } };
      statuses.push((await server.guest.request("/auth/forgot", init)).status);
    }
    expect(statuses.slice(-2)).toEqual([400, 429]);
  });
});

describe("behind a trusted proxy", () => {
  const server = useStandIn({ env: { TRUST_PROXY: "loopback" } });

  test("each forwarded address has its own rate", async () => {
    const statusFrom = async (address) => {
      const init = { method: "POST", headers: { "x-forwarded-for": address } };
      return (await server.guest.request("/auth/forgot", init)).status;
    };
    for (let n = 0; n < ENDPOINTS.forgotPassword.rate.address; n++) await statusFrom("192.0.2.1");
    expect([await statusFrom("192.0.2.1"), await statusFrom("192.0.2.2")]).toEqual([429, 400]);
  });
});

describe("with RATE_LIMITS=off", () => {
  const server = useStandIn({ env: { RATE_LIMITS: "off" } });

  test("nothing is counted", async () => {
    const customer = await makeCustomer(server);
    await useUpRate(customer);
    expect((await report(customer)).status).toBe(204);
  });
});
