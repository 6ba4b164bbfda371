import { negotiate } from "@fastify/accept-negotiator";
import type { Endpoint } from "@ride-cargo/core";
import type { FastifyReply } from "fastify";
import { VersionedJson, Repeated } from "../handlers";

/** A route's setting for the compression plugin. Undefined leaves it the usual one. */
export const compressionOf = ({ response, compressible, etag }: Endpoint) =>
  !etag && (response || compressible) ? undefined : false;

async function sendWithEtag(reply: FastifyReply, json: VersionedJson<unknown>) {
  const { "if-none-match": knownTags = "", "accept-encoding": taken = "" } = reply.request.headers;
  const gzip = negotiate(taken, ["gzip"]) !== null;
  const { tag, body, isGzipped } = await json.encode({ knownTags, gzip });
  // Weak, because the bytes differ with compression.
  void reply.header("etag", `W/${tag}`);
  // No cache may store it.
  void reply.removeHeader("vary");
  if (body === null) return reply.code(304).send();
  if (isGzipped) void reply.header("content-encoding", "gzip");
  return reply.type("application/json; charset=utf-8").send(body);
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
