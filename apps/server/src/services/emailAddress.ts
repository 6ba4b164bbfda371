import { domainToASCII, domainToUnicode } from "node:url";
import { EMAIL_RULE } from "@ride-cargo/core";
import { invalidField } from "../refusal";

const DOMAIN = /[^@]*$/;

/** As it is stored and mailed, which is the same for both spellings of an international domain. */
export function toAsciiEmail(email: string) {
  const ascii = email.replace(DOMAIN, (domain) => domainToASCII(domain));
  if (ascii.endsWith("@")) throw invalidField("email", EMAIL_RULE);
  return ascii;
}

/** As it is shown. */
export const toReadableEmail = (email: string) =>
  email.replace(DOMAIN, (domain) => domainToUnicode(domain) || domain);
