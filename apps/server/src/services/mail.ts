import { hostname } from "node:os";
import { unescape } from "node:querystring";
import { createTransport } from "nodemailer";
import { SMTP_WAIT_MS } from "../limits";
import type { Settings } from "../settings";
import type { Clock } from "./clock";
import { isLoopback } from "./loopback";
import { writeToOutbox } from "./outbox";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

export function smtpOptions(smtpUrl: string) {
  const local = isLoopback(new URL(smtpUrl).hostname);
  return {
    url: smtpUrl,
    requireTLS: !local,
    // A relay on this machine seldom has a certificate for "localhost".
    ignoreTLS: local,
    connectionTimeout: SMTP_WAIT_MS,
    greetingTimeout: SMTP_WAIT_MS,
    socketTimeout: SMTP_WAIT_MS,
  };
}

function smtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpOptions(smtpUrl));
  return async (mail) => {
    await transport.sendMail({ ...mail, from });
  };
}

function outboxMailer(dataDir: string, from: string, clock: Clock): Mailer {
  const transport = createTransport({ streamTransport: true, newline: "windows" });
  return async (mail) => {
    const { message } = await transport.sendMail({ ...mail, from });
    await writeToOutbox(dataDir, message, clock.now());
  };
}

/** Most mail servers let an account send only as itself. */
function defaultSender(smtpUrl: string | null) {
  const login = smtpUrl ? unescape(new URL(smtpUrl).username) : "";
  return `Ride Cargo <${login.includes("@") ? login : `no-reply@${hostname()}`}>`;
}

/** Null on a public server without SMTP, whose users could never read an outbox. */
export function createMailer(settings: Settings, clock: Clock): Mailer | null {
  const from = settings.mailFrom ?? defaultSender(settings.smtpUrl);
  if (settings.smtpUrl) return smtpMailer(settings.smtpUrl, from);
  if (!isLoopback(settings.host) || settings.trustProxy) return null;
  return outboxMailer(settings.dataDir, from, clock);
}
