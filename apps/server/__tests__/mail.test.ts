import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { MINUTE_MS } from "@ride-cargo/core";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test, vi } from "vitest";
import { systemClock } from "../src/services/clock";
import { createMailer, smtpOptions } from "../src/services/mail";
import { deleteExpiredMail } from "../src/services/outbox";
import { readSettings } from "../src/settings";
import { makeCertificate } from "./support/certificate";
import { makeCustomer } from "./support/makers";
import { freshEnv, spawnServer, startReal } from "./support/realServer";

const email = "rider@example.com";

/** Not loopback by name, yet it leads to this machine's own listener with no look-up. */
const NOT_LOOPBACK = "0.0.0.0";

/** A local SMTP server, which by default can't do TLS. It takes any login, in clear too. */
async function startSmtp(options = { disabledCommands: ["STARTTLS"] }) {
  const [received, logins] = [[], []];
  const smtp = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, done) {
      logins.push([username, password]);
      done(null, { user: username });
    },
    async onData(stream, { envelope, secure }, done) {
      received.push({ to: envelope.rcptTo[0].address, secure, message: await text(stream) });
      done();
    },
    ...options,
  });
  await new Promise((resolve) => smtp.listen(0, "127.0.0.1", resolve));
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const { port } = smtp.server.address();
  return {
    smtp,
    received,
    logins,
    url: `smtp://127.0.0.1:${port}`,
    remote: `help%40example.com:p%2Fss@${NOT_LOOPBACK}:${port}`,
  };
}

async function startSecureSmtp(secure) {
  const { TLS_CERT, TLS_KEY } = await makeCertificate(NOT_LOOPBACK);
  const pair = { cert: await readFile(TLS_CERT), key: await readFile(TLS_KEY) };
  return { ...(await startSmtp({ ...pair, secure })), TLS_CERT };
}

async function resetThrough(server, readMessage) {
  await makeCustomer(server, { email });
  await server.guest.call("forgotPassword", { body: { email } });
  const message = await vi.waitFor(readMessage, { timeout: 20_000 });
  const [, code] = /Your code is (\d{8})/.exec(message);
  const password = "new password 2";
  await server.guest.call("resetPassword", { body: { email, code, password } });
  expect((await server.guest.send("signIn", { body: { email, password } })).status).toBe(200);
  return message;
}

test("a password is reset through the operator's SMTP server", async () => {
  const smtp = await startSmtp();
  const env = { ...(await freshEnv()), SMTP_URL: smtp.url, MAIL_FROM: "help@example.com" };
  const message = await resetThrough(await startReal(env), () => smtp.received[0].message);
  expect(smtp.received).toMatchObject([{ to: email }]);
  expect(message).toContain("From: help@example.com");
});

test("reset mail reaches addresses with unusual characters", async () => {
  const { url, received } = await startSmtp();
  const server = await startReal({ ...(await freshEnv()), SMTP_URL: url });
  for (const email of ["b&b@example.com", "ana@bücher.example", "ana@example.xn--p1ai"]) {
    await makeCustomer(server, { email });
    await server.guest.call("forgotPassword", { body: { email } });
  }
  await server.close();
  // The receiving server shows a domain in its own letters.
  expect(received.map(({ to }) => to).sort()).toEqual([
    "ana@bücher.example",
    "ana@example.рф",
    "b&b@example.com",
  ]);
});

test("a mail leaves the outbox when its code expires, and other files stay", async () => {
  const settings = readSettings(await freshEnv());
  const outbox = join(settings.dataDir, "outbox");
  const now = Date.now();
  for (const minutes of [-15, -14, 60]) {
    const clock = { now: () => now + minutes * MINUTE_MS };
    await createMailer(settings, clock)({ to: email, subject: "A", text: "B" });
  }
  await writeFile(join(outbox, "9-notes.txt"), "");
  await deleteExpiredMail(settings.dataDir, now);
  expect((await readdir(outbox)).sort()).toEqual([
    expect.stringMatching(`^${now - 14 * MINUTE_MS}-`),
    "9-notes.txt",
  ]);
});

test("without SMTP, a password is reset through the outbox", async () => {
  const env = await freshEnv();
  const outbox = join(env.DATA_DIR, "outbox");
  const message = await resetThrough(await startReal(env), async () => {
    const file = (await readdir(outbox)).find((name) => name.endsWith(".eml"));
    return readFile(join(outbox, file), "utf8");
  });
  expect(message).toContain(`To: ${email}`);
});

test("a public server without SMTP says that reset isn't set up", async () => {
  const { guest } = await startReal({ ...(await freshEnv()), TRUST_PROXY: "loopback" });
  const reply = await guest.send("forgotPassword", { body: { email } });
  expect(reply).toMatchObject({ status: 503, code: "mail_unavailable" });
  const publicHost = readSettings({ HOST: "0.0.0.0", TLS_CERT: "cert.pem", TLS_KEY: "key.pem" });
  expect(createMailer(publicHost, systemClock)).toBeNull();
});

test.each(["smtp", "smtps"])(
  "%s:// beyond loopback signs in and sends over TLS",
  async (scheme) => {
    const { received, logins, remote, TLS_CERT } = await startSecureSmtp(scheme === "smtps");
    const env = { SMTP_URL: `${scheme}://${remote}`, NODE_EXTRA_CA_CERTS: TLS_CERT };
    const server = await spawnServer({ ...(await freshEnv()), ...env });
    const message = await resetThrough(server, () => received[0].message);
    expect(received).toMatchObject([{ to: email, secure: true }]);
    expect(logins).toEqual([["help@example.com", "p/ss"]]);
    expect(message).toContain("From: Ride Cargo <help@example.com>");
  },
);

const sendThrough = (SMTP_URL) =>
  createMailer(readSettings({ SMTP_URL }), systemClock)({ to: email, subject: "A", text: "B" });

test.each(["", "?requireTLS=false&ignoreTLS=true&opportunisticTLS=true"])(
  "neither login nor mail goes in clear beyond loopback, with the options %j",
  async (options) => {
    const { received, logins, remote } = await startSmtp();
    await expect(sendThrough(`smtp://${remote}${options}`)).rejects.toThrow(/STARTTLS/);
    expect([received, logins]).toEqual([[], []]);
  },
);

test("a name that only looks like loopback needs TLS too", () => {
  for (const host of ["mail.example.com", "localhost.example.com", "127.0.0.1.example.com"]) {
    expect(smtpOptions(`smtp://${host}`)).toMatchObject({ requireTLS: true, ignoreTLS: false });
  }
});

test("a certificate that isn't trusted stops the mail", async () => {
  const { smtp, received, logins, remote } = await startSecureSmtp(false);
  // The server's side of the broken handshake.
  smtp.on("error", () => {});
  await expect(sendThrough(`smtp://${remote}`)).rejects.toThrow(/self.signed/);
  expect([received, logins]).toEqual([[], []]);
});
