import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import { SECOND_MS } from "@ride-cargo/core";
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { JSON_BODY_KB } from "../../limits";
import { Refusal } from "../../refusal";

const malformed = () => new Refusal("invalid", { message: "The request is malformed" });

function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return new Refusal("too_large", { message: `A request can be at most ${JSON_BODY_KB} kB` });
  }
  // 414 is for a part of the path that is longer than any id.
  if ([403, 404, 414].includes(status)) return new Refusal("not_found");
  return status < 500 ? malformed() : new Refusal("internal");
}

/** The one error handler. It logs the route's pattern, since the address may hold a position. */
export function sendRefusal(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { status, body, retryAfterMs } = toRefusal(error);
  if (status >= 500 && body.code !== "mail_unavailable") {
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ err: error, route, status }, "A request failed");
  }
  if (retryAfterMs !== undefined) {
    void reply.header("retry-after", Math.max(1, Math.ceil(retryAfterMs / SECOND_MS)));
  }
  void reply
    .code(status)
    .type("application/json; charset=utf-8")
    .header("cache-control", "no-store")
    .send(body);
}

/** For what Node can't read as HTTP, which never reaches Fastify. */
export function refuseConnection(error: ConnectionError, socket: Socket) {
  if (socket.writable) {
    const tooLarge = error.code === "HPE_HEADER_OVERFLOW";
    const { status, body } = tooLarge ? new Refusal("too_large") : malformed();
    const json = JSON.stringify(body);
    const head = [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      "Content-Type: application/json",
      `Content-Length: ${Buffer.byteLength(json)}`,
      "Connection: close",
    ];
    socket.write([...head, "", json].join("\r\n"));
  }
  socket.destroy();
}
