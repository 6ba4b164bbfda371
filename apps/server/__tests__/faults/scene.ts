/** An order with a past, and a well-formed call to every route that bears on it. */
import { toPointPair, toPointPairs } from "@ride-cargo/core";
import * as make from "../support/makers";
import { PLACES } from "../support/places";

export const CUSTOMER = { name: "Private Customer", phone: "+46701740611" };
export const DRIVER = { name: "Private Driver", phone: "+46701740612" };

/** One provider has withdrawn from the order, and another has arrived. */
export async function setScene(server) {
  const [customer, driver, former] = await Promise.all([
    make.makeCustomer(server, CUSTOMER),
    make.makeProvider(server, {
      account: DRIVER,
      at: PLACES.market,
      vehicle: { plate: "PRIVATE" },
    }),
    make.makeProvider(server),
  ]);
  const { id } = await make.makeOrder(customer);
  await make.driveTo(former, id, "accepted");
  await former.step(id, "cancelled", "Flat tyre");
  await make.driveTo(driver, id, "arrived");
  return { customer, driver, former, id };
}

/** The two calls that end the caller's session come last. */
export async function sampleCalls(server, { customer, id }) {
  const { email, photoUrl } = customer.user;
  const point = { lat: PLACES.harbour.lat, lng: PLACES.harbour.lng };
  const now = new Date(server.clock.now()).toISOString();
  const tomorrow = new Date(server.clock.now() + 86_400_000).toISOString();
  const sample = { event: "slow_call", durationMs: 4000, call: "route", httpStatus: 200 };
  const cargo = { kind: "cargo", cargoWeightKg: 5, cargoDescription: "Box", cargoPhotoUrl: null };
  const [from, to] = [PLACES.station, PLACES.farm].map(toPointPair);
  return {
    health: {},
    region: {},
    tile: { params: { z: 1, x: 1, y: 0 } },
    upload: {},
    photo: { params: { file: photoUrl.split("/").at(-1) } },
    reportPerformance: { body: { platform: "web", samples: [sample] } },
    register: { body: await make.registration(server) },
    signIn: { body: { email, password: "a guess 1" } },
    forgotPassword: { body: { email } },
    resetPassword: { body: { email, code: "00000000", password: "a new one 2" } },
    me: {},
    changeMe: {
      body: { name: "New Name", phone: "+46701740613", mode: "provider", pushToken: "t" },
    },
    takings: { query: { since: now } },
    takingsByDay: { query: { from: "2027-01-04", days: 7, timeZone: "Europe/Stockholm" } },
    searchPlaces: { query: { q: "harbour", ...point } },
    namePoint: { query: point },
    route: { query: { from, to, steps: "true", heading: 90, at: now } },
    routeTimes: { query: { from, to: toPointPairs([PLACES.farm, PLACES.harbour]) } },
    history: { query: { role: "provider", status: "cancelled", cursor: "99999999999999.z" } },
    openOrders: {
      query: { ...point, radiusKm: 15, kind: "passenger", sort: "price", when: "now" },
    },
    order: { params: { id } },
    orderRoute: { params: { id } },
    acceptOrder: { params: { id } },
    changeStatus: { params: { id }, body: { status: "in_progress", reason: "None" } },
    rateTrip: { body: { orderId: id, stars: 1, comment: "Late" } },
    reportPresence: { body: { online: true, ...point, heading: 90, recordedAt: now } },
    submitVehicle: { body: await make.vehicleDetails(server) },
    placeOrder: {
      headers: { "idempotency-key": "first" },
      body: { ...make.RIDE, ...cargo, scheduledAt: tomorrow, comment: "Ring twice" },
    },
    requestDeletion: {},
    signOut: {},
  };
}
