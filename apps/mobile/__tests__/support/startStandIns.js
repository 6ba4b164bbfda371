const { execFileSync } = require("node:child_process");
const { spawnStandIn } = require("./spawnStandIn");

const BUILD = require.resolve("../../../server/__tests__/support/buildStandIn.ts");

/** One for each worker, since tests move its clock. */
module.exports = async ({ maxWorkers }) => {
  const printed = execFileSync(process.execPath, ["--import", "tsx", BUILD], { encoding: "utf8" });
  process.env.STAND_IN_PROGRAM = printed.trim();
  globalThis.standIns = await Promise.all(Array.from({ length: maxWorkers }, () => spawnStandIn()));
  process.env.STAND_IN_URLS = globalThis.standIns.map(({ url }) => url).join(" ");
};
