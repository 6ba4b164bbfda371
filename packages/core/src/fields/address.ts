import { plainText } from "./plain";

/** An address or coordinates as a plain keyboard types them, without quotes around. */
export const plainAddress = (text: string) =>
  text
    .replace(/[’‘′´`]/g, "'")
    .replace(/[”“„″«»]|''/g, '"')
    // Word by word, to keep the "º" of "3º", which would become a letter.
    .replace(/[^\sºª˚]+/g, plainText)
    .replace(/[⁄∕\\]/g, "/")
    .replace(/\s+/g, " ")
    .trim()
    .replace(/^(["'])(.+)\1$/, "$2");
