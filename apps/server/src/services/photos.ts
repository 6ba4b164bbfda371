import { LIMITS } from "@ride-cargo/core";
import pLimit from "p-limit";
import sharp, { type Sharp } from "sharp";
import { LARGE_PHOTO_RETRY_MS, LARGE_PHOTOS_HELD_MB, UPLOAD_MEGAPIXELS } from "../limits";
import { invalidField, Refusal } from "../refusal";

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

// No photo is read twice, so the cache would only hold memory.
sharp.cache(false);

// A progressive JPEG is held whole while it is read, which takes up to 300 MB.
const inTurn = pLimit(1);
let heldBytes = 0;

function damaged(): never {
  throw invalidField("file", "That photo is damaged. Choose another");
}

const shrink = (image: Sharp) =>
  image
    .autoOrient()
    .resize(LIMITS.photoPixels, LIMITS.photoPixels, { fit: "inside", withoutEnlargement: true })
    .jpeg()
    .toBuffer()
    .catch(damaged);

function shrinkInTurn(image: Sharp, bytes: number) {
  if (heldBytes + bytes > LARGE_PHOTOS_HELD_MB * 2 ** 20) {
    throw new Refusal("rate_limited", {
      message: `Too many large photos are waiting. Try again soon, or send it at ${LIMITS.photoPixels} px`,
      retryAfterMs: LARGE_PHOTO_RETRY_MS,
    });
  }
  heldBytes += bytes;
  return inTurn(shrink, image).finally(() => (heldBytes -= bytes));
}

/** Upright, small enough, and without the metadata that says where it was taken. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  // Checked here so that no decoder of another format ever sees an upload.
  if (!upload.subarray(0, JPEG_START.length).equals(JPEG_START)) {
    throw invalidField("file", "The photo must be a JPEG");
  }
  // Some cameras' files raise harmless warnings, which by default would fail.
  const image = sharp(upload, { failOn: "error", limitInputPixels: false });
  const { width, height } = await image.metadata().catch(damaged);
  if (width * height > UPLOAD_MEGAPIXELS * 1e6) {
    throw new Refusal("too_large", {
      message: `A photo can have at most ${UPLOAD_MEGAPIXELS} megapixels`,
    });
  }
  // The app sends its photos at this size, and those never wait behind larger ones.
  return width * height <= LIMITS.photoPixels ** 2
    ? shrink(image)
    : shrinkInTurn(image, upload.length);
}
