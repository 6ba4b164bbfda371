import { resolve } from "node:path";
import helmet from "@fastify/helmet";
import serveFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";

/** Expo puts a hash of the content in the names of bundles and assets. */
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br)?$/;

/** Serves the browser build, in a scope that keeps a page's many headers off API replies. */
export const serveWeb = (app: FastifyInstance, webDir: string) =>
  app.register(async (scope) => {
    await scope.register(helmet, {
      // Sent with every reply over TLS, and only then.
      strictTransportSecurity: false,
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          baseUri: ["'self'"],
          formAction: ["'self'"],
          frameAncestors: ["'none'"],
          objectSrc: ["'none'"],
          // React Native for Web writes its styles into the page.
          styleSrc: ["'self'", "'unsafe-inline'"],
          fontSrc: ["'self'", "data:"],
          // A picked photo is shown and read back from a local address.
          imgSrc: ["'self'", "data:", "blob:"],
          connectSrc: ["'self'", "data:", "blob:"],
          // MapLibre starts its worker from a blob.
          workerSrc: ["'self'", "blob:"],
        },
      },
    });
    await scope.register(serveFiles, {
      root: resolve(webDir),
      cacheControl: false,
      preCompressed: true,
      setHeaders(reply, path) {
        const caching = HASHED.test(path) ? "public, max-age=31536000, immutable" : "no-cache";
        void reply.header("cache-control", caching);
      },
    });
  });
