import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { createTransport } from "nodemailer";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test, vi } from "vitest";
import { systemClock } from "../src/services/clock";
import { createMailer, smtpOptions } from "../src/services/mail";
import { readSettings } from "../src/settings";
import { makeCustomer } from "./support/makers";
import { freshEnv, startReal } from "./support/realServer";

const email = "rider@example.com";

/** A local SMTP server that can't do TLS. */
async function startSmtp() {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo[0].address, message: await text(stream) });
      done();
    },
  });
  await new Promise((resolve) => smtp.listen(0, "127.0.0.1", resolve));
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  return { received, url: `smtp://127.0.0.1:${smtp.server.address().port}` };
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

test("the options for a server beyond loopback send nothing without TLS", async () => {
  const smtp = await startSmtp();
  const transport = createTransport({ ...smtpOptions("smtp://mail.example.com"), url: smtp.url });
  const sending = transport.sendMail({ from: email, to: email, text: "Secret" });
  await expect(sending).rejects.toThrow(/STARTTLS/);
  expect(smtp.received).toEqual([]);
});
