import { LIMITS } from "@ride-cargo/core";
import { expect, test } from "vitest";
import { registration } from "../support/makers";
import { useStandIn } from "../support/useStandIn";
import { sampleCalls, setScene } from "./scene";

const server = useStandIn();

const TEXT_LIMITS = [
  ["register", "body", "name", 60],
  ["changeMe", "body", "pushToken", LIMITS.longText],
  ...["make", "model", "plate", "colour"].map((field) => ["submitVehicle", "body", field, 40]),
  ["searchPlaces", "query", "q", LIMITS.shortText],
  ["placeOrder", "body", "pickup.label", LIMITS.shortText],
  ["placeOrder", "body", "comment", LIMITS.longText],
  ["placeOrder", "body", "cargoDescription", LIMITS.longText],
  ["changeStatus", "body", "reason", LIMITS.shortText],
  ["rateTrip", "body", "comment", LIMITS.longText],
];

test("text is taken up to its limit in characters, and refused by name beyond it", async () => {
  const scene = await setScene(server);
  const samples = await sampleCalls(server, scene);
  for (const [name, part, field, limit] of TEXT_LIMITS) {
    function sendWith(length) {
      const input = structuredClone(samples[name]);
      const [outer, inner] = field.split(".");
      if (inner) input[part][outer][inner] = "🚚".repeat(length);
      else input[part][outer] = "🚚".repeat(length);
      return scene.former.send(name, input);
    }
    const fields = { [field]: expect.stringContaining(`at most ${limit} characters`) };
    expect(await sendWith(limit + 1)).toMatchObject({ status: 400, fields });
    expect([field, (await sendWith(limit)).fields]).toEqual([field, undefined]);
  }
  const headers = { "idempotency-key": "k".repeat(LIMITS.shortText + 1) };
  const { message } = await scene.former.send("placeOrder", { ...samples.placeOrder, headers });
  expect(message).toBe("The limit for idempotency-key is 200 characters");
});

test("a password is taken up to its limit, and refused by name beyond it", async () => {
  const register = async (length) =>
    server.guest.send("register", {
      body: await registration(server, { password: "1".repeat(length) }),
    });
  expect((await register(LIMITS.shortText)).status).toBe(201);
  expect((await register(LIMITS.shortText + 1)).fields).toEqual({
    password: "A password holds at most 200 characters",
  });
});
