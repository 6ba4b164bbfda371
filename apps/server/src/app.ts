import compress from "@fastify/compress";
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from "fastify";
import type { Context } from "./actions/context";
import { GZIP_FROM_BYTES, JSON_BODY_KB, RECEIVE_REQUEST_MS } from "./limits";
import { Refusal } from "./refusal";
import { serveApi } from "./routes/api";
import { serveDocs } from "./routes/docs";
import { acceptJson } from "./routes/http/bodies";
import { refuseConnection, sendRefusal } from "./routes/http/errors";
import { addCommonHeaders, stampReply } from "./routes/http/headers";
import { acceptConnectionsFirst } from "./routes/http/acceptConnectionsFirst";
import { serveWeb } from "./routes/web";
import type { Certificate } from "./services/certificate";

export interface AppOptions {
  /** The folder of the browser build, to serve at `/`. */
  webDir?: string;
  tls?: Certificate | null;
}

/** The whole HTTP interface, built from injected parts and not yet listening. */
export async function buildApp(
  context: Context,
  { webDir, tls = null }: AppOptions = {},
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.log.child({}, { level: "warn" });
  const app = fastify({
    https: tls,
    trustProxy: context.settings.trustProxy ?? false,
    bodyLimit: JSON_BODY_KB * 1024,
    requestTimeout: RECEIVE_REQUEST_MS,
    // A request that arrives during shutdown is answered like any other.
    return503OnClosing: false,
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    // Raised by the router, before any hook has run.
    frameworkErrors(error, request, reply) {
      stampReply(request, reply, context.clock);
      sendRefusal(error, request, reply);
    },
    clientErrorHandler: refuseConnection,
  });
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler((request, reply) => sendRefusal(new Refusal("not_found"), request, reply));
  acceptConnectionsFirst(app);
  acceptJson(app);
  await addCommonHeaders(app, context.clock);
  await app.register(compress, {
    globalDecompression: false,
    threshold: GZIP_FROM_BYTES,
    customTypes: /^text\/|json|javascript|svg|font\/[to]tf|vector-tile/,
  });
  await serveDocs(app);
  await serveApi(app, context);
  if (webDir) await serveWeb(app, webDir);
  return app;
}
