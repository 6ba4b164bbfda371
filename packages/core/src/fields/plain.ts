import { parseDigits } from "libphonenumber-js/min";

/** Without the direction marks that apps wrap copied text in, and whatever else shows as nothing. */
export const visible = (value: string) =>
  value.replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu, "").trim();

/** A number, code or address as a Latin keyboard types it, whichever keyboard or page it came from. */
export const plain = (value: string) =>
  visible(value.normalize("NFKC"))
    .replace(/\p{Nd}/gu, (digit) => parseDigits(digit) || digit)
    .replace(/[\p{Pd}−]/gu, "-")
    .replace(/’/g, "'");
