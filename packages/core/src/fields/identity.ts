import { parsePhoneNumberFromString, type PhoneNumber } from "libphonenumber-js/min";
import { z } from "zod";
import { LIMITS } from "../limits";
import { plain } from "./plain";
import { text } from "./text";

export const emailField = z
  .string("Enter your e-mail address")
  .overwrite((value) =>
    plain(value)
      .toLowerCase()
      .replace(/^mailto:/, ""),
  )
  .max(254, "An e-mail address holds at most 254 characters")
  .pipe(z.email("Enter an e-mail address like name@example.com"));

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

// Length only: the library's tables of assigned ranges age, and would refuse new numbers. Each
// reading drops one trunk zero, so a number that a second reading would change has too many.
const isWhole = (phone: PhoneNumber) =>
  phone.isPossible() && readPhone(phone.number)?.number === phone.number;

export const phoneField = z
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
    else if (parsed && isWhole(parsed)) return String(parsed.number);
    else context.addIssue("That isn't a whole phone number. Check the digits");
    return z.NEVER;
  });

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
