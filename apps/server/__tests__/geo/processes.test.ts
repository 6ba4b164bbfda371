import { expect, test } from "vitest";
import { NEWTOWN, NEWTOWN_TRIP, OLDTOWN, OLDTOWN_TRIP } from "./support/maps";
import { newSite } from "./support/site";

test("after kill -9 during the first build, the next start builds and cleans up", async () => {
  const site = newSite(OLDTOWN);
  expect(await site.openInChild({ killAt: "joining roads" })).toMatchObject({ signal: "SIGKILL" });
  const [litter] = site.builds();

  const geo = await site.open();
  expect(await geo.route(...OLDTOWN_TRIP)).toMatchObject({ distanceKm: 0.6 });
  expect(site.builds()).toEqual([expect.not.stringContaining(litter)]);
});

test("kill -9 during a rebuild leaves the previous region usable", async () => {
  const site = newSite(OLDTOWN);
  await (await site.open()).close();
  const previous = site.builds();

  for (const killAt of ["Reading the region's roads", "joining roads", "Drawing the map"]) {
    site.save(NEWTOWN);
    expect(await site.openInChild({ killAt })).toMatchObject({ signal: "SIGKILL" });
    site.save(OLDTOWN);
    const geo = await site.open();
    expect(geo.progress).toEqual([]);
    expect(await geo.route(...OLDTOWN_TRIP)).toMatchObject({ distanceKm: 0.6 });
    expect(site.builds()).toEqual(expect.arrayContaining(previous));
    await geo.close();
  }

  site.save(NEWTOWN);
  const geo = await site.open();
  expect(await geo.route(...NEWTOWN_TRIP)).toMatchObject({ distanceKm: 0.6 });
  expect(site.builds()).toHaveLength(1);
});

test("two processes that start at once share one build", async () => {
  const site = newSite(OLDTOWN);
  const start = () => site.openInChild({ trip: OLDTOWN_TRIP });
  const both = await Promise.all([start(), start()]);
  for (const child of both) expect(child).toMatchObject({ code: 0, route: { distanceKm: 0.6 } });
  expect(both.filter((child) => child.progress.includes("Drawing the map…"))).toHaveLength(1);
  expect(site.builds()).toHaveLength(1);
});

test("a running server keeps its region while another starts on a new one", async () => {
  const site = newSite(OLDTOWN);
  const running = await site.open();
  site.save(NEWTOWN);
  expect(await site.openInChild({ trip: NEWTOWN_TRIP })).toMatchObject({
    route: { distanceKm: 0.6 },
  });
  expect(site.builds()).toHaveLength(2);
  expect(await running.route(...OLDTOWN_TRIP)).toMatchObject({ distanceKm: 0.6 });

  await running.close();
  expect((await site.open()).progress).toEqual([]);
  expect(site.builds()).toHaveLength(1);
});
