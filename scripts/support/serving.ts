import type { SpawnOptions } from "node:child_process";
import { createInterface } from "node:readline";
import { print } from "./output";
import { Exited, start } from "./processes";

const ADDRESS = /^Ride Cargo is at (\S+)/;

/** Every setting that could put a server on the network or on someone's real data, unset. */
export const PRIVATE_SERVER = {
  PORT: "0",
  HOST: "",
  TLS_CERT: "",
  TLS_KEY: "",
  TRUST_PROXY: "",
  DATA_DIR: "",
  DATABASE_URL: "",
  SMTP_URL: "",
};

/** Starts a server, prints what it prints, and waits for its address. */
export async function serve(program: string, args: string[], options: SpawnOptions) {
  const server = start(program, args, { ...options, stdio: ["ignore", "pipe", "inherit"] });
  const url = await new Promise<string>((resolve, reject) => {
    if (!server.child.stdout) throw new Error("The server's output isn't piped.");
    createInterface(server.child.stdout).on("line", (line) => {
      const address = ADDRESS.exec(line)?.[1];
      if (address) resolve(address);
      else print(line, console.log);
    });
    server.ended.then((code) => reject(new Exited(program, code || 1)), reject);
  });
  return { ...server, url };
}

export type Server = Awaited<ReturnType<typeof serve>>;
