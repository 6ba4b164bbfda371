/** The contract as OpenAPI, made from the schemas that validate the calls. */
import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import {
  ENDPOINTS,
  REFUSALS,
  refusalSchema,
  type Endpoint,
  type EndpointName,
  type RefusalCode,
} from "@ride-cargo/core";
import type { FastifyInstance, FastifySchema } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";

const bytes = z.string().meta({ format: "binary" });
const empty = (description: string) => z.undefined().describe(description);

const UNCHANGED = { 304: empty("Unchanged since the ETag in If-None-Match") };

function successes({ status, response, media, etag, repeatable }: Endpoint) {
  if (media) return { [status]: { description: "Done", content: { [media]: { schema: bytes } } } };
  return {
    [status]: response?.describe("Done") ?? empty("Done"),
    ...(etag ? UNCHANGED : {}),
    ...(repeatable ? { 200: response?.describe("Already done") } : {}),
  };
}

function refusals(endpoint: Endpoint) {
  const takesBody = endpoint.body ?? endpoint.multipart;
  const possible: (RefusalCode | undefined)[] = [
    (takesBody ?? endpoint.query ?? endpoint.params) && "invalid",
    endpoint.guest ? undefined : "unauthorized",
    takesBody && "too_large",
    endpoint.rate && "rate_limited",
    ...(endpoint.refusals ?? []),
    "unavailable",
  ];
  const byStatus: Record<number, RefusalCode[]> = {};
  for (const code of possible) {
    if (!code) continue;
    const [usual] = REFUSALS[code];
    (byStatus[usual === 409 ? (endpoint.conflictStatus ?? usual) : usual] ??= []).push(code);
  }
  return Object.fromEntries(
    Object.entries(byStatus).map(([status, codes]) => [
      status,
      refusalSchema.extend({ code: z.enum(codes) }).describe(codes.join(", ")),
    ]),
  );
}

function describe(name: EndpointName): FastifySchema {
  const endpoint: Endpoint = ENDPOINTS[name];
  return {
    operationId: name,
    summary: endpoint.summary,
    tags: endpoint.path.split("/").slice(1, 2),
    security: endpoint.guest ? [] : [{ bearer: [] }],
    params: endpoint.params,
    querystring: endpoint.query,
    headers: endpoint.headers,
    body: endpoint.multipart ? z.object({ file: bytes }) : endpoint.body,
    consumes: endpoint.multipart && ["multipart/form-data"],
    response: { ...successes(endpoint), ...refusals(endpoint) },
  };
}

/** Must come before the routes, which the plugin collects as they are added. */
export async function serveDocs(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Ride Cargo API", version: "1" },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform(document) {
      const name = document.route.config?.endpoint;
      return jsonSchemaTransform({ ...document, schema: name ? describe(name) : { hide: true } });
    },
  });
  await app.register(swaggerUi, { routePrefix: "/docs", theme: { title: "Ride Cargo API" } });
}
