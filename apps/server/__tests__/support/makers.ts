/** Accounts and orders, made through the public API of the server at `url`. */
import { randomUUID } from "node:crypto";
import {
  suggestPrice,
  toPointPair,
  type CallInput,
  type Point,
  type Session,
  type Step,
} from "@ride-cargo/core";
import { createClient, type Client } from "../../demo/client";
import { TINY_JPEG } from "./photo";
import { PLACES } from "./places";

type Server = { url: string };
type Body<N extends "register" | "submitVehicle" | "placeOrder"> =
  CallInput<N> extends { body: infer B } ? B : never;

export const PASSWORD = "test password 1";

export async function uploadPhoto({ url }: Server) {
  const response = await createClient(url).upload(TINY_JPEG);
  if (!response.ok) throw new Error(`The upload was refused: ${await response.text()}`);
  return ((await response.json()) as { url: string }).url;
}

export const registration = async (server: Server, details: Partial<Body<"register">> = {}) => ({
  email: `${randomUUID()}@example.com`,
  password: PASSWORD,
  name: "Test Customer",
  phone: "+46701740605",
  photoUrl: details.photoUrl ?? (await uploadPhoto(server)),
  ...details,
});

export const vehicleDetails = async (
  server: Server,
  details: Partial<Body<"submitVehicle">> = {},
): Promise<Body<"submitVehicle">> => ({
  type: "van",
  make: "Ford",
  model: "Transit",
  plate: "TEST 123",
  colour: "White",
  seats: 4,
  capacityKg: 800,
  photoUrl: details.photoUrl ?? (await uploadPhoto(server)),
  ...details,
});

/** A signed-in client, with short forms of the calls that tests make most. */
export function actAs({ url }: Server, { token, user }: Session) {
  const client = createClient(url, token);
  return {
    ...client,
    token,
    user,
    id: user.id,
    read: (id: string) => client.call("order", { params: { id } }),
    accept: (id: string) => client.send("acceptOrder", { params: { id } }),
    step: (id: string, status: Step, reason?: string) =>
      client.send("changeStatus", { params: { id }, body: { status, reason } }),
    reportAt: ({ lat, lng }: Point, recordedAt?: string) =>
      client.call("reportPresence", { body: { online: true, lat, lng, recordedAt } }),
    list: (query: Partial<CallInput<"openOrders">["query"]> = {}) =>
      client.call("openOrders", {
        query: { lat: PLACES.harbour.lat, lng: PLACES.harbour.lng, ...query },
      }),
  };
}

export type Person = ReturnType<typeof actAs>;

export async function makeCustomer(server: Server, details?: Partial<Body<"register">>) {
  const body = await registration(server, details);
  return actAs(server, await createClient(server.url).call("register", { body }));
}

interface ProviderOptions {
  /** Where they go online, or null to stay offline. */
  at?: Point | null;
  vehicle?: Partial<Body<"submitVehicle">>;
  account?: Partial<Body<"register">>;
}

/** By default a van with 4 seats and room for 800 kg, online at the harbour. */
export async function makeProvider(server: Server, options: ProviderOptions = {}) {
  const { at = PLACES.harbour, vehicle, account } = options;
  const provider = await makeCustomer(server, {
    name: "Test Driver",
    phone: "+46701740606",
    ...account,
  });
  await provider.call("submitVehicle", { body: await vehicleDetails(server, vehicle) });
  if (at) await provider.reportAt(at);
  return provider;
}

/** One passenger from the station to the airfield, at its suggested price. */
export const RIDE = {
  kind: "passenger",
  passengers: 1,
  pickup: PLACES.station,
  dropoff: PLACES.airfield,
  offeredPrice: 20,
} as const;

/** Places `RIDE` with any changes. Unless they name a price, it offers the suggestion. */
export async function makeOrder(customer: Client, changes: Partial<Body<"placeOrder">> = {}) {
  const body = { ...RIDE, ...changes } as Body<"placeOrder">;
  if (changes.offeredPrice === undefined) {
    const query = { from: toPointPair(body.pickup), to: toPointPair(body.dropoff) };
    body.offeredPrice = suggestPrice({ ...body, ...(await customer.call("route", { query })) });
  }
  return customer.call("placeOrder", { headers: {}, body });
}

export const JOB_STEPS = ["arrived", "in_progress", "completed"] as const;

/** Accepts an order and takes each step up to `status`. */
export async function driveTo(
  provider: Person,
  id: string,
  status: "accepted" | (typeof JOB_STEPS)[number],
) {
  await provider.call("acceptOrder", { params: { id } });
  for (const step of JOB_STEPS.slice(0, JOB_STEPS.findIndex((step) => step === status) + 1)) {
    await provider.call("changeStatus", { params: { id }, body: { status: step } });
  }
}

/** A new customer's order, driven by a new provider up to `status`. */
export async function makeJob(
  server: Server,
  status: Parameters<typeof driveTo>[2] = "accepted",
  changes?: Parameters<typeof makeOrder>[1],
) {
  const [customer, provider] = await Promise.all([makeCustomer(server), makeProvider(server)]);
  const { id } = await makeOrder(customer, changes);
  await driveTo(provider, id, status);
  return { customer, provider, id };
}
