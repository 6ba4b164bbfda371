import { openGeo } from "../../../src/geo";

const { regionFile, dataDir, trip, killAt } = JSON.parse(process.argv[2]);
const progress = [];
const geo = await openGeo({
  regionFile,
  dataDir,
  trafficFactor: 1,
  onProgress(message) {
    if (killAt && message.includes(killAt)) process.kill(process.pid, "SIGKILL");
    progress.push(message);
  },
});
const route = await geo.route(...trip);
await geo.close();
process.send({ progress, route }, () => process.disconnect());
