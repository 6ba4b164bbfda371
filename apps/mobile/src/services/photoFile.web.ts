import { toByteArray } from "base64-js";
import { SaveFormat, type ImageRef } from "expo-image-manipulator";

const PREFIX = "data:image/jpeg;base64,";

/** As a data address, because a blob address dies with the page and drafts must outlive it. */
export async function keepAsJpeg(image: ImageRef): Promise<string> {
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.8,
    base64: true,
  });
  return `${PREFIX}${base64}`;
}

export async function toUploadForm(uri: string): Promise<FormData> {
  const bytes = new Uint8Array(toByteArray(uri.slice(PREFIX.length)));
  const form = new FormData();
  form.append("file", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
  return form;
}
