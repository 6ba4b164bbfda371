const { spawn } = require("node:child_process");
const { once } = require("node:events");
const { createInterface } = require("node:readline");

/** The stand-in server in a process of its own, as Jest can't load Fastify. */
exports.spawnStandIn = async (...flags) => {
  const child = spawn(process.execPath, [process.env.STAND_IN_PROGRAM, ...flags], {
    env: { ...process.env, PORT: "0", RATE_LIMITS: "off" },
  });
  let log = "";
  child.stderr.on("data", (text) => (log = (log + text).slice(-4000)));
  const ended = once(child, "close");
  const [line] = await Promise.race([once(createInterface(child.stdout), "line"), ended]);
  if (typeof line !== "string") throw new Error(`The stand-in didn't start:\n${log}`);
  return {
    url: line.split(" ").at(-1),
    async stop() {
      child.kill();
      await ended;
    },
  };
};
