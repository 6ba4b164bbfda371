/** Turns core's endpoint table into routes. */
import { ENDPOINTS, type Endpoint, type EndpointName } from "@ride-cargo/core";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Context } from "../actions/context";
import { identify, tokenRefusal, type Caller } from "../actions/accounts/sessions";
import { accountHandlers } from "./account";
import { authHandlers } from "./auth";
import type { Handlers } from "./handlers";
import { compressionOf, sendAnswer } from "./http/answers";
import { acceptUploads, readUpload } from "./http/bodies";
import { addressOf, enableRateLimits, rateOf } from "./http/rateLimits";
import { queryValidator, validate } from "./http/validate";
import { mapHandlers } from "./map";
import { monitoringHandlers } from "./monitoring";
import { orderHandlers } from "./orders";
import { routingHandlers } from "./routing";
import { uploadHandlers } from "./uploads";

declare module "fastify" {
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    endpoint?: EndpointName;
  }
}

const HANDLERS: Handlers = {
  ...accountHandlers,
  ...authHandlers,
  ...mapHandlers,
  ...monitoringHandlers,
  ...orderHandlers,
  ...routingHandlers,
  ...uploadHandlers,
};

const BEARER = /^Bearer +(\S+)$/i;

function addRoute(app: FastifyInstance, context: Context, name: EndpointName) {
  const endpoint: Endpoint = ENDPOINTS[name];
  // `Handlers` has tied each handler to its own entry's schemas, which are the ones applied below.
  const handle = HANDLERS[name] as (context: Context, call: object) => Promise<unknown>;
  const validateQuery = queryValidator(endpoint.query);

  async function findCaller(request: FastifyRequest) {
    const token = BEARER.exec(request.headers.authorization ?? "")?.[1];
    request.caller = token ? await identify(context, token) : null;
    if (!request.caller && !endpoint.guest) throw await tokenRefusal(context, token);
  }

  app.route({
    method: endpoint.method,
    url: endpoint.path,
    config: { endpoint: name, rateLimit: rateOf(endpoint) },
    // A guest route looks at a token only to count the call against its owner.
    onRequest: endpoint.guest && !endpoint.rate?.user ? [] : [findCaller],
    compress: compressionOf(endpoint),
    async handler(request, reply) {
      const answer = await handle(context, {
        caller: request.caller,
        // Few calls need it, and an IPv6 address is slow to read.
        address: () => addressOf(request),
        params: validate(endpoint.params, request.params),
        query: validateQuery(request.query),
        headers: validate(endpoint.headers, request.headers),
        body: validate(endpoint.body, request.body),
        file: endpoint.multipart && (await readUpload(request)),
      });
      return sendAnswer(reply, endpoint, answer);
    },
  });
}

export async function serveApi(app: FastifyInstance, context: Context) {
  app.decorateRequest("caller", null);
  if (context.settings.rateLimits) await enableRateLimits(app, context.clock);

  for (const name of Object.keys(ENDPOINTS) as EndpointName[]) {
    if ("multipart" in ENDPOINTS[name]) {
      await app.register(async (scope) => {
        await acceptUploads(scope);
        addRoute(scope, context, name);
      });
    } else {
      addRoute(app, context, name);
    }
  }
}
