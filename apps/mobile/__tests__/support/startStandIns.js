const { spawnStandIn } = require("./spawnStandIn");

/** One for each worker, since tests move its clock. */
module.exports = async ({ maxWorkers }) => {
  globalThis.standIns = await Promise.all(Array.from({ length: maxWorkers }, () => spawnStandIn()));
  process.env.STAND_IN_URLS = globalThis.standIns.map(({ url }) => url).join(" ");
};
