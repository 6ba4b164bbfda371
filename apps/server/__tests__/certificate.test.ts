import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { readFile, rename, rm, symlink, writeFile } from "node:fs/promises";
import { Agent, get } from "node:https";
import { dirname, join } from "node:path";
import { expect, test, vi } from "vitest";
import { createRenewalCheck, readCertificate } from "../src/services/certificate";
import { createLog } from "../src/services/log";
import { makeCertificate } from "./support/certificate";
import { freshEnv, scratchFolder, startReal } from "./support/realServer";

test("a certificate renewed by swapping a link is served within 10 s, and connections stay", async () => {
  const [first, renewed] = [await makeCertificate("127.0.0.1"), await makeCertificate("127.0.0.1")];
  const live = join(await scratchFolder(), "live");
  await symlink(dirname(first.TLS_CERT), live);
  const files = { TLS_CERT: join(live, "cert.pem"), TLS_KEY: join(live, "key.pem") };
  const { url } = await startReal({ ...(await freshEnv()), ...files });
  const trusting = async ({ TLS_CERT }) =>
    new Agent({ ca: await readFile(TLS_CERT), keepAlive: true });
  async function health(agent) {
    const [response] = await once(get(`${url}/health`, { agent }), "response");
    return response.resume().statusCode;
  }
  const [connected, connectingLater] = [await trusting(first), await trusting(renewed)];
  expect(await health(connected)).toBe(200);
  await expect(health(connectingLater)).rejects.toThrow(/self.signed/);

  await symlink(dirname(renewed.TLS_CERT), `${live}.new`);
  await rename(`${live}.new`, live);
  expect(await vi.waitFor(() => health(connectingLater), { timeout: 10_000, interval: 200 })).toBe(
    200,
  );
  expect(await health(connected)).toBe(200);
});

test("a pair that can't be used is logged once, and only a settled one is taken", async () => {
  async function makePair() {
    const { TLS_CERT: certFile, TLS_KEY: keyFile } = await makeCertificate("127.0.0.1");
    return [await readCertificate({ certFile, keyFile }), { certFile, keyFile }];
  }
  const [[first, files], [renewed]] = [await makePair(), await makePair()];
  const otherKind = generateKeyPairSync("ed25519").privateKey;
  const logged = [];
  const server = { setSecureContext: vi.fn() };
  const check = createRenewalCheck(
    server,
    files,
    first,
    createLog({ write: (line) => logged.push(line) }),
  );
  async function expectRefused(cause) {
    for (let n = 0; n < 3; n++) await check();
    expect(logged.splice(0)).toEqual([expect.stringMatching(`${cause}.*old one is still served`)]);
  }

  await writeFile(files.certFile, renewed.cert.subarray(0, 200));
  await expectRefused("bad end line");
  await writeFile(files.certFile, renewed.cert);
  await expectRefused("key values mismatch");
  await writeFile(files.keyFile, otherKind.export({ type: "pkcs8", format: "pem" }));
  await expectRefused("belongs to another certificate");
  await rm(files.keyFile);
  await expectRefused("ENOENT");

  await writeFile(files.keyFile, renewed.key);
  await check();
  expect(server.setSecureContext).not.toHaveBeenCalled();
  for (let n = 0; n < 2; n++) await check();
  expect(server.setSecureContext.mock.calls).toEqual([[renewed]]);
});
