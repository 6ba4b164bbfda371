import { parsePhoneNumberFromString, type PhoneNumber } from "libphonenumber-js/max";
import { z } from "zod";
import { LIMITS } from "../limits";
import { plain, plainText } from "./plain";
import { text } from "./text";

const LOCAL_PART = /^[\w!#$%&'*+/=?^`{|}~-]+(?:\.[\w!#$%&'*+/=?^`{|}~-]+)*@[^@]+$/;
const DOMAIN = /@(?:[^.-][^.]*\.)+(?:[^\d.-]{2,}|xn--[a-z\d-]+)$/;
/** Of any script. The server gives a domain's two spellings one form. */
const DOMAIN_CHARACTERS = /@[\p{L}\p{M}\p{Nd}.-]+$/u;

const isEmail = (value: string) =>
  [LOCAL_PART, DOMAIN_CHARACTERS, DOMAIN].every((rule) => rule.test(value));

export const EMAIL_RULE = "Enter an e-mail address like name@example.com";

export const emailField = z
  .string("Enter your e-mail address")
  .overwrite((value) =>
    plainText(value)
      // Only before the @: in a domain, another script's digit makes another name.
      .replace(/^[^@]*/, plain)
      .replace(/。/g, ".")
      .toLowerCase()
      .replace(/^mailto:/, ""),
  )
  .max(254, "An e-mail address holds at most 254 characters")
  .pipe(z.string().refine(isEmail, EMAIL_RULE));

/** A password being checked, which the rules for new ones don't apply to. */
export const givenPasswordField = z
  .string("Enter your password")
  .min(1, "Enter your password")
  .max(LIMITS.shortText, `A password holds at most ${LIMITS.shortText} characters`);

const PASSWORD_RULE = "Use at least 8 characters, including a digit";

export const newPasswordField = z
  .string(PASSWORD_RULE)
  .refine((value) => Array.from(value).length >= 8 && /\p{Nd}/u.test(value), PASSWORD_RULE)
  .pipe(givenPasswordField);

export const nameField = text("Name", 2, 60);

const readPhone = (number: string) => parsePhoneNumberFromString(number, { extract: false });

const NOT_WHOLE = "That isn't a whole phone number. Check the digits";

// Each reading drops one trunk zero, so a number that a second reading would change has too many.
const isPossible = (phone: PhoneNumber) =>
  phone.isPossible() && readPhone(phone.number)?.number === phone.number;

/** A number of a length that its country has, in E.164. Accounts may hold any such number. */
export const possiblePhoneField = z
  .string("Enter your phone number")
  .max(LIMITS.shortText, "That is too long for a phone number")
  .transform((typed, context) => {
    const international = plain(typed)
      .replace(/^tel: */i, "")
      .replace(/^(\(?)00/, "$1+")
      .replace(/^\(\+/, "+(");
    const parsed = readPhone(international);
    if (!international.startsWith("+")) context.addIssue("Start with the country code, like +46");
    else if (parsed?.ext) context.addIssue("Give a direct number, without an extension");
    else if (parsed && isPossible(parsed)) return String(parsed.number);
    else context.addIssue(NOT_WHOLE);
    return z.NEVER;
  });

const isAssigned = (number: string) => readPhone(number)?.isValid() ?? false;

const MOST_DIGITS_MISSING = 8;

/** The first missing digit can decide whether a range is assigned. The rest only add length. */
const ENDINGS = Array.from({ length: MOST_DIGITS_MISSING }, (_, zeros) =>
  Array.from("0123456789", (digit) => digit + "0".repeat(zeros)),
).flat();

/**
 * Finds a number that is the start of a real one, or a digit over. Any other passes, since the
 * library's tables of assigned ranges age, and would refuse new numbers.
 */
export function phoneProblem(number: string): string | null {
  if (isAssigned(number)) return null;
  const meant = [number.slice(0, -1), ...ENDINGS.map((ending) => number + ending)];
  return meant.some(isAssigned) ? NOT_WHOLE : null;
}

/** For an edit, which the account's own number always passes. */
export const phoneFieldKeeping = (current: string | null) =>
  possiblePhoneField.pipe(
    z.string().refine((number) => number === current || !phoneProblem(number), NOT_WHOLE),
  );

export const phoneField = phoneFieldKeeping(null);

export const resetCodeField = z
  .string("Enter the code from the e-mail")
  .overwrite((value) => plain(value).replace(/[\s-]/g, ""))
  .regex(
    new RegExp(`^\\d{${LIMITS.resetCodeDigits}}$`),
    `The code has ${LIMITS.resetCodeDigits} digits`,
  );

/** Only the shape of one of our own uploads; the server checks that it exists. */
export const photoField = z
  .string("Add a photo")
  .regex(/^\/uploads\/[\w-]{16,64}\.jpg$/, "Add a photo");

export const idField = z.string().regex(/^[\w-]{1,64}$/, "That is not an id");
