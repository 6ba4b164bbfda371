import { current, isDraft } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";

/** `fresh`, reusing every part of `held` that equals it, so that an unchanged poll renders nothing. */
export function keepUnchanged<T>(held: T | null | undefined, fresh: T): T {
  return copyWithStructuralSharing(isDraft(held) ? current<unknown>(held) : held, fresh);
}
