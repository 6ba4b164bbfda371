import { setImmediate as nextTurn } from "node:timers/promises";
import type { FastifyInstance } from "fastify";

/** Then the requests get their turn, however many more are connecting. */
const ACCEPTED_IN_A_ROW = 100;

/**
 * Node accepts one connection in each turn of its event loop, so on a busy server, whose turns are
 * long, phones that reconnect would time out. Holding requests back keeps the turns short until
 * those phones are in.
 */
export function acceptConnectionsFirst(app: FastifyInstance) {
  let arrived = false;
  let accepting: Promise<void> | null = null;

  async function untilNoneArrives() {
    for (let turn = 0; arrived && turn < ACCEPTED_IN_A_ROW; turn++) {
      arrived = false;
      await nextTurn();
    }
    accepting = null;
  }

  app.server.on("connection", () => {
    arrived = true;
    // From the end of this turn, so that the next has a chance to bring another.
    accepting ??= nextTurn().then(untilNoneArrives);
  });
  app.addHook("onRequest", (request, _reply, done) => {
    // The load is the phones' polling. A health check has no token, and doesn't wait.
    if (accepting && request.headers.authorization) void accepting.then(() => done());
    else done();
  });
}
