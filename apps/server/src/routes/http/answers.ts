import { negotiate } from "@fastify/accept-negotiator";
import type { Endpoint } from "@ride-cargo/core";
import type { FastifyReply } from "fastify";
import { gzip } from "../../services/gzip";
import { digest } from "../../services/secrets";
import { VersionedJson, Repeated } from "../handlers";

/** About one packet, which holds a tracked order: compressing that would cost more than it saves. */
export const GZIP_FROM_BYTES = 1400;

/** A route's setting for the compression plugin. Undefined leaves it the usual one. */
export const compressionOf = ({ response, compressible }: Endpoint) =>
  response || compressible ? undefined : false;

async function sendWithEtag(reply: FastifyReply, { content }: VersionedJson<unknown>) {
  const { "if-none-match": known, "accept-encoding": accepted = "" } = reply.request.headers;
  const tag = `"${digest(content.version).slice(0, 22)}"`;
  // Weak, because the bytes differ with compression.
  void reply.header("etag", `W/${tag}`);
  if (known?.includes(tag)) return reply.code(304).send();

  const json = content.json();
  void reply.type("application/json; charset=utf-8");
  const isLong = typeof json !== "string" && json.length >= GZIP_FROM_BYTES;
  if (!isLong || !negotiate(accepted, ["gzip"])) return reply.send(json);
  // No cache may store it, so it needs no Vary.
  const gzipped = await gzip(json);
  return reply.header("content-encoding", "gzip").send(gzipped);
}

export function sendAnswer(
  reply: FastifyReply,
  { status, media, etag, cacheControl = "no-store" }: Endpoint,
  answer: unknown,
) {
  void reply.header("cache-control", cacheControl);
  if (etag)
    return sendWithEtag(reply, answer instanceof VersionedJson ? answer : VersionedJson.of(answer));
  if (answer instanceof Repeated) return reply.code(200).send(answer.result);
  if (media) void reply.type(media).header("x-content-type-options", "nosniff");
  return reply.code(status).send(answer);
}
