import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFile } from "node:fs/promises";
import { createSecureContext, type Server } from "node:tls";
import { isDeepStrictEqual } from "node:util";
import type { Log } from "./log";

interface CertificateFiles {
  certFile: string;
  keyFile: string;
}

export interface Certificate {
  cert: Buffer;
  key: Buffer;
}

/** Errors are worded for the operator. */
export async function readCertificate({
  certFile,
  keyFile,
}: CertificateFiles): Promise<Certificate> {
  try {
    const [cert, key] = [await readFile(certFile), await readFile(keyFile)];
    createSecureContext({ cert, key });
    // OpenSSL has compared the two only if they are of one kind, such as both RSA.
    if (!new X509Certificate(cert).checkPrivateKey(createPrivateKey(key))) {
      throw new Error("The key belongs to another certificate");
    }
    return { cert, key };
  } catch (cause) {
    const need = "TLS_CERT and TLS_KEY must name a PEM certificate and its key";
    throw new Error(`${need}. ${String(cause)}`, { cause });
  }
}

/**
 * Gives a check to repeat, which puts a renewed certificate to use. It reads the files by their
 * paths each time, since a watcher would stay on a symbolic link's old target.
 */
export function createRenewalCheck(
  server: Server,
  files: CertificateFiles,
  first: Certificate,
  log: Log,
) {
  let inUse = first;
  let lastRead = first;
  let lastProblem: string | null = null;

  return async () => {
    try {
      const read = await readCertificate(files);
      // A chain that is still being written can be valid and yet lack its end.
      const settled = isDeepStrictEqual(read, lastRead);
      [lastRead, lastProblem] = [read, null];
      if (!settled || isDeepStrictEqual(read, inUse)) return;
      server.setSecureContext(read);
      inUse = read;
      log.info("The renewed certificate is in use");
    } catch (error) {
      const problem = String(error);
      if (problem !== lastProblem) {
        log.warn({ problem }, "The new certificate can't be used, so the old one is still served");
      }
      lastProblem = problem;
    }
  };
}
