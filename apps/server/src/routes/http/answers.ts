import { constants } from "node:zlib";
import type { Endpoint, EndpointName } from "@ride-cargo/core";
import type { FastifyReply } from "fastify";
import { digest } from "../../services/secrets";
import { Polled, Repeated } from "../handlers";

const CACHING: Partial<Record<EndpointName, string>> = {
  tile: "public, max-age=3600",
  photo: "private, max-age=86400",
};

/**
 * Packing open lists is a busy server's largest cost. These levels take under half the time of the
 * usual ones for a tenth more bytes, and a stream for each list would cost more than the packing.
 */
const QUICK_PACKING = {
  syncThreshold: 64 * 1024,
  zlibOptions: { level: 3 },
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
};

/** A route's setting for the compression plugin. Undefined leaves it the usual one. */
export function compressionOf(name: EndpointName, { response }: Endpoint) {
  if (name === "openOrders") return QUICK_PACKING;
  return response || name === "tile" ? undefined : false;
}

function sendPolled(reply: FastifyReply, { content }: Polled<unknown>) {
  const tag = `"${digest(content.version).slice(0, 22)}"`;
  // Weak, because the bytes differ with compression.
  void reply.header("etag", `W/${tag}`);
  if (reply.request.headers["if-none-match"]?.includes(tag)) return reply.code(304).send();
  return reply.type("application/json; charset=utf-8").send(content.json());
}

export function sendAnswer(
  reply: FastifyReply,
  name: EndpointName,
  { status, media }: Endpoint,
  answer: unknown,
) {
  void reply.header("cache-control", CACHING[name] ?? "no-store");
  if (answer instanceof Polled) return sendPolled(reply, answer);
  if (answer instanceof Repeated) return reply.code(200).send(answer.result);
  if (media) void reply.type(media).header("x-content-type-options", "nosniff");
  return reply.code(status).send(answer);
}
