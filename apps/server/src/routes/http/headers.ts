import cors from "@fastify/cors";
import { SECOND_MS } from "@ride-cargo/core";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type { Clock } from "../../services/clock";

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const ONE_YEAR = "max-age=31536000";

let latestDate = { second: NaN, text: "" };

function httpDate(time: number) {
  const second = Math.floor(time / SECOND_MS);
  if (second !== latestDate.second) latestDate = { second, text: new Date(time).toUTCString() };
  return latestDate.text;
}

/** The few headers that every reply carries. */
export function stampReply(request: FastifyRequest, reply: FastifyReply, clock: Clock) {
  // The app corrects the phone's clock by this.
  void reply.header("date", httpDate(clock.now()));
  // Fastify believes X-Forwarded-Proto only from a trusted proxy.
  if (request.protocol === "https") void reply.header("strict-transport-security", ONE_YEAR);
}

export async function addCommonHeaders(app: FastifyInstance, clock: Clock) {
  app.addHook("onRequest", (request, reply, done) => {
    stampReply(request, reply, clock);
    done();
  });
  // For Expo's development server. The browser build is served from the API's own origin.
  await app.register(cors, {
    // A phone names no origin, and is spared the headers.
    origin: (origin, done) => done(null, origin !== undefined && LOOPBACK_ORIGIN),
    methods: ["GET", "POST", "PUT", "PATCH"],
    exposedHeaders: ["Date", "ETag"],
    maxAge: 600,
  });
}
