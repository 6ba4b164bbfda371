/**
 * The stand-in as a process: `tsx serveStandIn.ts [--web <dir>] [--demo]`. It takes a free port, or
 * PORT, and prints its address. Beside the API it answers:
 *
 *   POST /stand-in/advance  {ms}  moves the clock and sweeps; gives {now}
 *   GET  /stand-in/mail           gives [{to, subject, text}], oldest first
 *   GET  /stand-in/router         gives {calls}
 *   POST /stand-in/reset          starts again with no data and the real time
 */
import { createServer } from "node:http";
import { parseArgs } from "node:util";
import { fastify } from "fastify";
import { z } from "zod";
import { startListThreads } from "../../src/actions/matching/openList";
import { acceptJson } from "../../src/routes/http/bodies";
import { runServer } from "../../src/commands/runServer";
import { buildStandIn } from "./standIn";

const { values } = parseArgs({ options: { web: { type: "string" }, demo: { type: "boolean" } } });

const build = () =>
  buildStandIn({
    webDir: values.web,
    demo: values.demo,
    env: { RATE_LIMITS: process.env.RATE_LIMITS ?? "" },
    onLog: (line) => process.stderr.write(line),
  });

let [standIn] = await Promise.all([build(), startListThreads()]);

const control = fastify({
  forceCloseConnections: true,
  // One listener for both, so that a reset can swap the app and keep connections open.
  serverFactory: (handleControl) =>
    createServer({ keepAliveTimeout: 0 }, (request, response) =>
      request.url?.startsWith("/stand-in/")
        ? handleControl(request, response)
        : standIn.app.routing(request, response),
    ),
});
acceptJson(control);

control.post("/stand-in/advance", async ({ body }) => {
  await standIn.advance(z.object({ ms: z.int().min(0) }).parse(body).ms);
  return { now: new Date(standIn.clock.now()).toISOString() };
});
control.get("/stand-in/mail", async () => standIn.mails);
control.get("/stand-in/router", async () => ({ calls: standIn.geo.routerCalls }));
control.post("/stand-in/reset", async (_request, reply) => {
  // The old app is left to finish its requests; it holds nothing but memory.
  standIn = await build();
  return reply.code(204).send();
});

await runServer(async () => ({
  url: await control.listen({ host: "127.0.0.1", port: Number(process.env.PORT ?? 0) }),
  close: () => control.close(),
}));
