import { emailField } from "@ride-cargo/core";
import { POPULAR_TLDS, run } from "@zootools/email-spell-checker";

/** The address that was probably meant, if this one looks like a slip of the finger. */
export function likelyAddress(typed: string): string | null {
  const email = emailField.safeParse(typed).data;
  if (!email) return null;
  // The library lacks most countries' endings, and would "correct" .pt to .it.
  const topLevelDomains = /\.[a-z]{2}$/.test(email) ? [] : POPULAR_TLDS;
  const suggestion = run({ email, topLevelDomains });
  // It gives the domain percent-encoded.
  return suggestion ? email.replace(/[^@]+$/, decodeURI(suggestion.domain)) : null;
}
