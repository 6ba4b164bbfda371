import { DAY_MS } from "@ride-cargo/core";
import { expect, test } from "vitest";
import { makeCustomer, makeJob, makeProvider, uploadPhoto, vehicleDetails } from "./support/makers";
import { useStandIn } from "./support/useStandIn";

const server = useStandIn();
const submit = async (person, details = {}) =>
  person.send("submitVehicle", { body: await vehicleDetails(server, details) });

test("a vehicle without plate and colour becomes active and makes the account full", async () => {
  const customer = await makeCustomer(server);
  const { status, result } = await submit(customer, { plate: undefined, colour: " " });
  expect(status).toBe(201);
  expect(result).toMatchObject({ status: "active", plate: null, colour: null });
  expect(await customer.call("me")).toMatchObject({ registrationType: "full", vehicle: result });
});

test("an edit replaces the vehicle, and may keep its photo", async () => {
  const provider = await makeProvider(server);
  const { id, photoUrl } = (await provider.call("me")).vehicle;
  await submit(provider, { model: "Custom", photoUrl });
  await server.advance(2 * DAY_MS);
  expect((await provider.call("me")).vehicle).toMatchObject({ id, model: "Custom", photoUrl });
  expect((await provider.request(photoUrl)).status).toBe(200);
});

test("a refused or rejected edit leaves the active vehicle as it was", async () => {
  const provider = await makeProvider(server);
  const { vehicle } = await provider.call("me");
  const photoUrl = await uploadPhoto(server);
  await server.advance(DAY_MS);
  expect((await submit(provider, { photoUrl })).result).toMatchObject({
    status: "rejected",
    rejectionReason: "That photo is no longer available. Add it again",
  });
  expect((await submit(provider, { seats: 9 })).fields).toEqual({ seats: "Seats must be 1–8" });
  expect((await provider.call("me")).vehicle).toEqual(vehicle);
});

test("a rejected first vehicle leaves a working basic account", async () => {
  const customer = await makeCustomer(server);
  const { result } = await submit(customer, { photoUrl: `/uploads/${"a".repeat(24)}.jpg` });
  expect(result.status).toBe("rejected");
  expect(await customer.call("me")).toMatchObject({ registrationType: "basic", vehicle: null });
});

test("no edit during a job, and the order keeps the vehicle as it was", async () => {
  const { customer, provider, id } = await makeJob(server, "in_progress");
  expect(await submit(provider)).toMatchObject({ status: 409, code: "active_job" });
  await provider.step(id, "completed");
  await submit(provider, { make: "Volvo" });
  await server.advance(2 * DAY_MS);
  const { vehicle } = (await customer.read(id)).provider;
  expect(vehicle.make).toBe("Ford");
  expect((await customer.request(vehicle.photoUrl)).status).toBe(200);
});
