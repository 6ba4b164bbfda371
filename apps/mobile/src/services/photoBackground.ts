import UPNG from "@pdf-lib/upng";
import { fromByteArray, toByteArray } from "base64-js";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";

const FULL = 255;

function blendWithWhite(rgba: Uint8ClampedArray) {
  for (let alphaAt = 3; alphaAt < rgba.length; alphaAt += 4) {
    const opacity = (rgba[alphaAt] ?? FULL) / FULL;
    if (opacity === 1) continue;
    for (let at = alphaAt - 3; at < alphaAt; at += 1)
      rgba[at] = (rgba[at] ?? 0) * opacity + FULL * (1 - opacity);
    rgba[alphaAt] = FULL;
  }
}

/**
 * JPEG has no transparency, and Android and browsers make it black. The library can fill a
 * background only in a browser, so it is done here, on the pixels.
 */
export async function onWhite(image: ImageRef): Promise<ImageRef> {
  const { base64 = "" } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  const png = UPNG.decode(toByteArray(base64).buffer as ArrayBuffer);
  const frames = UPNG.toRGBA8(png);
  for (const frame of frames) blendWithWhite(new Uint8ClampedArray(frame));
  const opaque = new Uint8Array(UPNG.encode(frames, png.width, png.height, 0));
  return ImageManipulator.manipulate(
    `data:image/png;base64,${fromByteArray(opaque)}`,
  ).renderAsync();
}
