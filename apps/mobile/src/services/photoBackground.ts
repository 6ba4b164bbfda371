import UPNG from "@pdf-lib/upng";
import { fromByteArray, toByteArray } from "base64-js";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";

const FULL = 255;

/** Gives whether any pixel needed it. */
function blendWithWhite(rgba: Uint8ClampedArray) {
  let blended = false;
  for (let alphaAt = 3; alphaAt < rgba.length; alphaAt += 4) {
    const opacity = (rgba[alphaAt] ?? FULL) / FULL;
    if (opacity === 1) continue;
    for (let at = alphaAt - 3; at < alphaAt; at += 1)
      rgba[at] = (rgba[at] ?? 0) * opacity + FULL * (1 - opacity);
    rgba[alphaAt] = FULL;
    blended = true;
  }
  return blended;
}

/**
 * JPEG has no transparency, and Android and browsers make it black. The library can fill a
 * background only in a browser, so it is done here, on the pixels.
 */
export async function onWhite(image: ImageRef): Promise<ImageRef> {
  const { base64 = "" } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  const png = UPNG.decode(toByteArray(base64).buffer as ArrayBuffer);
  const [pixels] = UPNG.toRGBA8(png);
  // Screenshots and HEIC photos are opaque, and encoding holds up the whole app.
  if (!pixels || !blendWithWhite(new Uint8ClampedArray(pixels))) return image;
  const opaque = new Uint8Array(UPNG.encode([pixels], png.width, png.height, 0));
  return ImageManipulator.manipulate(
    `data:image/png;base64,${fromByteArray(opaque)}`,
  ).renderAsync();
}
