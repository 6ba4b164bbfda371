import { ENDPOINTS, refusalSchema, TIMING, toWireRequest } from "@ride-cargo/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { makeCustomer, registration, RIDE } from "../support/makers";
import { TINY_JPEG } from "../support/photo";
import { useStandIn } from "../support/useStandIn";
import { sampleCalls, setScene } from "./scene";

const server = useStandIn({ env: { RATE_LIMITS: "off" } });
const SEED = 20_260;
/** EmptyNotice, or the validator's own words. */
const UNFIT = /^$|^Invalid|^Too (big|small)/;

const awkward = fc.constantFrom(
  ...[undefined, null, true, [], {}, [[]], { length: 1 }, "", " ", "\0", "a\0b", "\ud800", "😀"],
  ...[0, -1, 0.5, 1e-7, 5e-324, 2 ** 31, 2 ** 53, 1e308, -1e308, "NaN", "Infinity", "1e999"],
  ...["0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "2027-02-30T00:00:00Z", "1,2,3"],
  ...["O'Brien\\", "%", "%00", "constructor", "__proto__", "x".repeat(5000), "999999999999999.x"],
);
/** What a database is most likely to choke on. Every field gets each of these. */
const HARDEST = [null, {}, "a\0b", "\ud800", 2 ** 53, 1e308];
const badValue = fc.oneof(
  { arbitrary: awkward, weight: 4 },
  fc.string({ unit: "binary" }),
  fc.double(),
  fc.jsonValue({ maxDepth: 2 }),
);

/** The path of every value in `input`, objects included. */
const pathsIn = (input) =>
  Object.entries(input).flatMap(([key, value]) => [
    [key],
    ...(value && typeof value === "object" ? pathsIn(value).map((path) => [key, ...path]) : []),
  ]);

const replaced = (input, [key, ...rest], value) =>
  Object.assign(structuredClone(input), {
    [key]: rest.length ? replaced(input[key], rest, value) : value,
  });

/** As far as an address or a header can carry it. */
const asText = (values, encode = (text) => text) =>
  Object.fromEntries(
    Object.entries(values ?? {})
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => {
        const text = typeof value === "object" ? JSON.stringify(value) : String(value);
        return [key, encode(text.toWellFormed())];
      }),
  );

function send(client, name, { params, query, headers, body }) {
  const parts = {
    params: asText(params),
    query: asText(query),
    headers: asText(headers, encodeURI),
  };
  const wire = toWireRequest(name, parts);
  return client.request(wire.url, {
    method: wire.method,
    headers: { ...wire.headers, "content-type": "application/json" },
    body: wire.method === "GET" ? undefined : JSON.stringify(body),
    signal: AbortSignal.timeout(TIMING.requestTimeoutMs),
  });
}

async function expectAnswered(response) {
  expect(response.status).toBeLessThan(500);
  if (response.ok) await response.arrayBuffer();
  else expect(refusalSchema.parse(await response.json()).message).not.toMatch(UNFIT);
}

test(
  "no bad value in any part of any call gives a 500 or a hang",
  { timeout: 180_000 },
  async () => {
    const scene = await setScene(server);
    const samples = await sampleCalls(server, scene);
    expect(Object.keys(samples).sort()).toEqual(Object.keys(ENDPOINTS).sort());
    await scene.driver.step(scene.id, "in_progress");
    await scene.driver.step(scene.id, "completed");

    const { email, password, photoUrl } = await registration(server);
    const otherShapes = [
      ["placeOrder", { headers: {}, body: RIDE }],
      ["changeMe", { body: { email, password, photoUrl, currentPassword: "a guess 1" } }],
    ];

    for (const [name, sample] of [...otherShapes, ...Object.entries(samples)]) {
      const endsSession = ["requestDeletion", "signOut"].includes(name);
      const usual = name === "rateTrip" ? scene.customer : scene.driver;
      const input = { query: {}, body: {}, ...sample };
      const paths = pathsIn(input);
      const holds = async (path, value) => {
        const client = endsSession ? await makeCustomer(server) : usual;
        // A new key each time, or all but the first order would stop at the used one.
        if (input.headers) input.headers["idempotency-key"] = crypto.randomUUID();
        const response = await send(client, name, replaced(input, path, value));
        if (name === "placeOrder" && response.ok) {
          await client.step((await response.clone().json()).id, "cancelled");
        }
        await expectAnswered(response);
      };
      const examples = endsSession
        ? []
        : paths.flatMap((path) => HARDEST.map((value) => [path, value]));
      await fc
        .assert(fc.asyncProperty(fc.constantFrom(...paths), badValue, holds), {
          seed: SEED,
          examples,
          numRuns: examples.length + (endsSession ? 2 : 8) * paths.length,
        })
        .catch((cause) => Promise.reject(new Error(`${name} failed`, { cause })));
    }
  },
);

test("no damage to a photo does", async () => {
  const change = fc.tuple(fc.nat(TINY_JPEG.length - 1), fc.nat(255));
  const holds = async (changes, cut) => {
    const bytes = Buffer.from(TINY_JPEG);
    for (const [at, byte] of changes) bytes[at] = byte;
    await expectAnswered(await server.guest.upload(bytes.subarray(0, bytes.length - cut)));
  };
  const property = fc.asyncProperty(fc.array(change, { maxLength: 4 }), fc.nat(20), holds);
  await fc.assert(property, { seed: SEED, numRuns: 60 });
});
