/** The servers that the browser talks to, each a process on a free loopback port. */
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { join, resolve } from "node:path";
import { createInterface } from "node:readline";

const ROOT = resolve(import.meta.dirname, "../..");
/** Holds the browser build in `web` and the server's bundle in `server`. */
export const DIST = resolve(ROOT, process.env.E2E_DIST ?? "dist");
/** How the server's log begins a line of mere information. */
const ROUTINE_LOG = '{"level":30';

async function serve(args: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, args, {
    cwd: ROOT,
    env: { PATH: process.env.PATH, PORT: "0", ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  createInterface(child.stderr).on("line", (line) => {
    if (!line.startsWith(ROUTINE_LOG)) console.error(line);
  });
  const exited = once(child, "close");
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      const address = /^Ride Cargo is at (\S+)$/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`${args.join(" ")} ended before it was serving`)));
  });
  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}

export async function startStandIn() {
  const build = ["--import", "tsx", "apps/server/__tests__/support/buildStandIn.ts"];
  const program = execFileSync(process.execPath, build, { cwd: ROOT, encoding: "utf8" }).trim();
  const server = await serve([program, "--web", join(DIST, "web")], {
    RATE_LIMITS: "off",
  });

  async function control(path: string, body?: object) {
    const response = await fetch(
      `${server.url}/stand-in/${path}`,
      body && {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify(body),
      },
    );
    if (!response.ok) throw new Error(`The stand-in refused ${path}: ${await response.text()}`);
    return response;
  }

  return {
    ...server,
    reset: () => control("reset", {}),
    advance: (ms: number) => control("advance", { ms }),
    mails: async (): Promise<{ to: string; text: string }[]> => (await control("mail")).json(),
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

/** The packaged command, as an operator runs it, on the demo region. */
export const startRealServer = (env: Record<string, string>) =>
  serve([join(DIST, "server/cli.js")], env);

/** Writes a self-signed certificate into `folder`, and gives the settings that name it. */
export function makeCertificate(folder: string) {
  const settings = { TLS_CERT: join(folder, "cert.pem"), TLS_KEY: join(folder, "key.pem") };
  const request = "req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1".split(" ");
  execFileSync("openssl", [...request, "-out", settings.TLS_CERT, "-keyout", settings.TLS_KEY], {
    stdio: "pipe",
  });
  return settings;
}
