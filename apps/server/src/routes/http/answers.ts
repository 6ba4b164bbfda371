import { negotiate } from "@fastify/accept-negotiator";
import type { Endpoint, EndpointName } from "@ride-cargo/core";
import type { FastifyReply } from "fastify";
import { gzip } from "../../services/packing";
import { digest } from "../../services/secrets";
import { Polled, Repeated } from "../handlers";

const CACHING: Partial<Record<EndpointName, string>> = {
  tile: "public, max-age=3600",
  photo: "private, max-age=86400",
};

/** About one packet, which holds a tracked order: packing that would cost more than it saves. */
export const PACK_FROM_BYTES = 1400;

/** A route's setting for the compression plugin. Undefined leaves it the usual one. */
export const compressionOf = (name: EndpointName, { response }: Endpoint) =>
  response || name === "tile" ? undefined : false;

async function sendPolled(reply: FastifyReply, { content }: Polled<unknown>) {
  const { "if-none-match": known, "accept-encoding": accepted = "" } = reply.request.headers;
  const tag = `"${digest(content.version).slice(0, 22)}"`;
  // Weak, because the bytes differ with compression.
  void reply.header("etag", `W/${tag}`);
  if (known?.includes(tag)) return reply.code(304).send();

  const json = content.json();
  void reply.type("application/json; charset=utf-8");
  const isLong = typeof json !== "string" && json.length >= PACK_FROM_BYTES;
  if (!isLong || !negotiate(accepted, ["gzip"])) return reply.send(json);
  // No cache may store it, so it needs no Vary.
  const packed = await gzip(json);
  return reply.header("content-encoding", "gzip").send(packed);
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
