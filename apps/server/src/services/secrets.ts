import { hash, randomBytes, randomInt, type BinaryLike } from "node:crypto";
import { LIMITS } from "@ride-cargo/core";

const randomText = (bytes: number) => randomBytes(bytes).toString("base64url");

/** Short, because ids don't compress and a provider's list carries fifty of them. */
export const newId = () => randomText(12);
export const newToken = () => randomText(32);
export const newPhotoName = () => `${randomText(18)}.jpg`;

export const newResetCode = () =>
  Array.from({ length: LIMITS.resetCodeDigits }, () => randomInt(10)).join("");

export const digest = (content: BinaryLike) => hash("sha256", content, "base64url");
