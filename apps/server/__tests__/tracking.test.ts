import { once } from "node:events";
import { request } from "node:http";
import { DAY_MS, decodePath, HOUR_MS, MINUTE_MS, SECOND_MS } from "@ride-cargo/core";
import { describe, expect, test, vi } from "vitest";
import { identify } from "../src/actions/accounts/sessions";
import { reportPresence } from "../src/actions/tracking/reportPresence";
import { makeCustomer, makeJob, makeProvider } from "./support/makers";
import { PLACES } from "./support/places";
import { timeIn, useStandIn } from "./support/useStandIn";

const server = useStandIn();
const trackingOf = async ({ customer, id }) => (await customer.read(id)).tracking;
const stored = () => server.db.selectFrom("presence").selectAll().executeTakeFirst();
const switchOff = (provider, more = {}) =>
  provider.call("reportPresence", { body: { online: false, ...more } });
const ERASED = { online: 0, lat: null, lng: null, geohash: null };

describe("presence", () => {
  test("needs a vehicle, and is stored with its geohash before the reply", async () => {
    const body = { online: true, ...PLACES.station };
    expect((await (await makeCustomer(server)).send("reportPresence", { body })).status).toBe(403);
    await makeProvider(server, { at: { lat: 57.64911, lng: 10.40744 } });
    expect(await stored()).toMatchObject({ online: 1, lat: 57.64911, geohash: "u4pruydqq" });
  });

  test("An older fix arrives after a newer one", async () => {
    const job = await makeJob(server);
    await server.advance(20 * SECOND_MS);
    const [older, newer] = [timeIn(server, -10 * SECOND_MS), timeIn(server, 0)];
    const late = () => job.provider.reportAt(PLACES.farm, older);
    await Promise.all([late(), job.provider.reportAt(PLACES.market, newer), late()]);
    await late();
    expect(await trackingOf(job)).toMatchObject({ lat: PLACES.market.lat, updatedAt: newer });
  });

  test("a time in the future counts as now, so it can't freeze the marker", async () => {
    const job = await makeJob(server);
    await job.provider.reportAt(PLACES.farm, timeIn(server, DAY_MS));
    await job.provider.reportAt(PLACES.market);
    expect((await trackingOf(job)).lat).toBe(PLACES.market.lat);
  });

  test("going offline erases the position, and a late report doesn't undo it", async () => {
    const provider = await makeProvider(server);
    await server.advance(20 * SECOND_MS);
    await switchOff(provider, PLACES.market);
    await provider.reportAt(PLACES.harbour, timeIn(server, -15 * SECOND_MS));
    expect(await stored()).toMatchObject(ERASED);
  });

  test("a late offline report doesn't undo going online", async () => {
    const provider = await makeProvider(server);
    await switchOff(provider, { recordedAt: timeIn(server, -HOUR_MS) });
    expect(await stored()).toMatchObject({ online: 1, lat: PLACES.harbour.lat });
  });

  test("going offline outranks a report of the same time that still waits for its commit", async () => {
    const provider = await makeProvider(server);
    const caller = await identify(server.context, provider.token);
    const reports = [{ online: true, ...PLACES.market }, { online: false }];
    await Promise.all(reports.map((report) => reportPresence(server.context, caller, report)));
    expect(await stored()).toMatchObject(ERASED);
  });

  test("signing out erases the position", async () => {
    await (await makeProvider(server)).call("signOut");
    expect(await stored()).toMatchObject(ERASED);
  });

  test("a report still on its way at sign-out doesn't bring the position back", async () => {
    const provider = await makeProvider(server);
    // The stream is read once the token has been accepted.
    const accepted = once(server.app.server, "request").then(([incoming]) =>
      once(incoming, "resume"),
    );
    const headers = {
      authorization: `Bearer ${provider.token}`,
      "content-type": "application/json",
    };
    const slow = request(`${server.url}/presence`, { method: "PUT", headers });
    slow.flushHeaders();
    await accepted;
    await server.advance(SECOND_MS);
    await provider.call("signOut");
    const body = JSON.stringify({ online: true, ...PLACES.market });
    const [response] = await once(slow.end(body), "response");
    expect(response.resume().statusCode).toBe(204);
    expect(await stored()).toMatchObject(ERASED);
  });

  test("an hour of silence erases the position, unless there is a job", async () => {
    const job = await makeJob(server, "in_progress");
    await server.advance(HOUR_MS);
    expect(await trackingOf(job)).toMatchObject({ lat: PLACES.harbour.lat, stale: true });
    await job.provider.step(job.id, "completed");
    await server.advance(0);
    expect(await stored()).toMatchObject(ERASED);
    await job.provider.reportAt(PLACES.market);
    await server.advance(HOUR_MS - MINUTE_MS);
    expect(await stored()).toMatchObject({ online: 1, lat: PLACES.market.lat });
  });

  test("going offline during a job keeps sharing until it ends", async () => {
    const job = await makeJob(server, "in_progress");
    const before = await trackingOf(job);
    await switchOff(job.provider);
    await server.advance(0);
    expect(await trackingOf(job)).toEqual(before);
    await switchOff(job.provider, PLACES.market);
    expect((await trackingOf(job)).lat).toBe(PLACES.market.lat);
    await job.provider.step(job.id, "completed");
    await server.advance(0);
    expect(await stored()).toMatchObject(ERASED);
  });
});

describe("tracking", () => {
  test("Presence stops for 60 s", async () => {
    const job = await makeJob(server);
    const before = await trackingOf(job);
    await server.advance(60 * SECOND_MS);
    expect(await job.customer.read(job.id)).toMatchObject({
      status: "accepted",
      tracking: { ...before, stale: true, etaMin: null, routeId: null },
    });
  });

  test("the heading belongs to its position, in whole degrees", async () => {
    const job = await makeJob(server);
    async function headingAfter(body) {
      const { fields } = await job.provider.send("reportPresence", { body });
      return fields?.heading ?? (await trackingOf(job)).heading;
    }
    const here = { online: true, ...PLACES.harbour };
    expect(await headingAfter({ ...here, heading: 359.7 })).toBe(0);
    expect(await headingAfter({ ...here, online: false, heading: 91.2 })).toBe(91);
    expect(await headingAfter({ online: false })).toBe(91);
    expect(await headingAfter(here)).toBeNull();
    expect(await headingAfter({ ...here, heading: -1 })).toBe("Heading must be 0–359 degrees");
  });

  test("the route that the ETA follows is given without the router, while there is an ETA", async () => {
    const job = await makeJob(server);
    const { customer, provider, id } = job;
    async function routeEnds() {
      const { routeId } = (await trackingOf(job)) ?? {};
      const before = server.geo.routerCalls;
      const { result, code } = await customer.send("orderRoute", { params: { id } });
      expect([result?.routeId, server.geo.routerCalls]).toEqual([routeId ?? undefined, before]);
      return code ?? decodePath(result.polyline);
    }
    const line = (...places) => places.map(({ lat, lng }) => ({ lat, lng }));
    const first = (await trackingOf(job)).routeId;
    expect(await routeEnds()).toEqual(line(PLACES.harbour, PLACES.station));
    await provider.reportAt(PLACES.market);
    expect(await routeEnds()).toEqual(line(PLACES.market, PLACES.station));
    expect((await trackingOf(job)).routeId).not.toBe(first);
    await provider.step(id, "arrived");
    expect(await routeEnds()).toBe("no_route");
    await provider.step(id, "in_progress");
    expect(await routeEnds()).toEqual(line(PLACES.market, PLACES.airfield));
    await provider.step(id, "completed");
    expect(await routeEnds()).toBe("no_route");
  });

  test("the ETA is to the pickup, then none, then to the drop-off", async () => {
    const job = await makeJob(server);
    const etas = [(await trackingOf(job)).etaMin];
    await job.provider.reportAt(PLACES.station);
    for (const step of ["arrived", "in_progress"]) {
      await job.provider.step(job.id, step);
      etas.push((await trackingOf(job)).etaMin);
    }
    expect(etas).toEqual([6, null, 21]);
  });

  test("the router is asked again only after a detour, and once for many polls", async () => {
    const job = await makeJob(server);
    const poll = async (position) => {
      const before = server.geo.routerCalls;
      await job.provider.reportAt(position);
      const polls = await Promise.all([1, 2, 3, 4].map(() => trackingOf(job)));
      return { etaMin: polls[3].etaMin, routed: server.geo.routerCalls - before };
    };
    const halfway = { ...PLACES.harbour, lng: (PLACES.harbour.lng + PLACES.station.lng) / 2 };
    expect(await poll(halfway)).toEqual({ etaMin: 3, routed: 0 });
    expect(await poll(PLACES.market)).toEqual({ etaMin: 2, routed: 1 });
    expect(await poll(PLACES.island)).toEqual({ etaMin: null, routed: 1 });
    expect(await poll(PLACES.island)).toEqual({ etaMin: null, routed: 0 });
    expect(await poll(PLACES.harbour)).toEqual({ etaMin: 6, routed: 1 });
  });

  test("a failing router costs the ETA and nothing else, until it works again", async () => {
    const job = await makeJob(server);
    const route = vi.spyOn(server.geo, "guidedRoute").mockRejectedValue(new Error("Out of order"));
    await job.provider.reportAt(PLACES.market);
    expect(await trackingOf(job)).toMatchObject({ lat: PLACES.market.lat, etaMin: null });
    expect(server.logged.join()).toContain("Routing for an ETA failed");
    route.mockRestore();
    expect((await trackingOf(job)).etaMin).toBe(2);
  });

  test("a router that doesn't answer holds up neither a step nor a poll", async () => {
    const job = await makeJob(server, "arrived");
    vi.spyOn(server.geo, "guidedRoute").mockReturnValue(new Promise(() => {}));
    expect((await job.provider.step(job.id, "in_progress")).status).toBe(200);
    expect(await trackingOf(job)).toMatchObject({ stale: false, etaMin: null });
  });
});
