import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { chown, realpath, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { glob } from "tinyglobby";
import which from "which";
import { freePort } from "../support/ports";
import { run, start } from "../support/processes";
import { inScratch } from "../support/scratch";

/** Debian keeps the server's programs off the PATH. */
async function findPrograms() {
  const debian = await glob("*/bin/postgres", { cwd: "/usr/lib/postgresql", absolute: true });
  const postgres = (await which("postgres", { nothrow: true })) ?? debian.sort().at(-1);
  return postgres && dirname(await realpath(postgres));
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (kind: string) => Number(execFileSync("id", [kind, "nobody"], { encoding: "utf8" }));
  return { uid: id("-u"), gid: id("-g") };
}

/**
 * Gives `work` the address in TEST_DATABASE_URL, or else that of a throw-away cluster, or nothing
 * on a machine without PostgreSQL. The cluster syncs commits to disk only if `durable`.
 */
export async function withPostgres<Result>(
  work: (url?: string) => Promise<Result>,
  { durable = false } = {},
) {
  if (process.env.TEST_DATABASE_URL) return work(process.env.TEST_DATABASE_URL);
  const programs = await findPrograms();
  if (!programs) return work();

  return inScratch(async (folder) => {
    const user = unprivilegedUser();
    if (user) await chown(folder, user.uid, user.gid);
    const password = randomUUID();
    await writeFile(join(folder, "password"), password, { mode: 0o644 });
    const options = { ...user, cwd: folder, env: { PGDATA: "data", LC_ALL: "C" } };
    const access = ["--username=postgres", "--auth=scram-sha-256", "--pwfile=password"];
    await run(join(programs, "initdb"), [...access, "--encoding=UTF8", "--no-sync"], {
      ...options,
      stdio: ["ignore", "ignore", "inherit"],
    });

    const address = ["-h", "127.0.0.1", "-p", await freePort()];
    const settings = [
      "--unix_socket_directories=",
      `--fsync=${durable}`,
      "--log_min_messages=panic",
    ];
    const cluster = start(join(programs, "postgres"), [...address, ...settings], options);
    try {
      while ((await start(join(programs, "pg_isready"), [...address, "-q"]).ended) !== 0) {
        if (cluster.child.exitCode !== null) throw new Error("PostgreSQL didn't start.");
        await sleep(100);
      }
      return await work(`postgres://postgres:${password}@127.0.0.1:${address.at(-1)}/postgres`);
    } finally {
      await cluster.stop("SIGINT");
    }
  });
}
