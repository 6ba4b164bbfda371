/** Without the direction marks that apps wrap copied text in, and whatever else shows as nothing. */
export const visible = (value: string) =>
  value.replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu, "").trim();

/** Unicode keeps each script's digits together, from 0 to 9, and some scripts' side by side. */
function latinDigit(digit: string) {
  const code = digit.codePointAt(0) ?? 0;
  let first = code;
  while (/\p{Nd}/u.test(String.fromCodePoint(first - 1))) first--;
  return String((code - first) % 10);
}

/** Without the look-alike forms that some keyboards and pages put in. */
export const plainText = (value: string) =>
  visible(value.normalize("NFKC"))
    .replace(/[\p{Pd}−]/gu, "-")
    .replace(/’/g, "'");

/** A number or code as a Latin keyboard types it, whichever keyboard or page it came from. */
export const plain = (value: string) => plainText(value).replace(/\p{Nd}/gu, latinDigit);
