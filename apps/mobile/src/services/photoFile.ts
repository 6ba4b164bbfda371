import { SaveFormat, type ImageRef } from "expo-image-manipulator";

export async function keepAsJpeg(image: ImageRef): Promise<string> {
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
}

export async function toUploadForm(uri: string): Promise<FormData> {
  const form = new FormData();
  // React Native streams the file from this description; Android needs all three keys.
  form.append("file", { uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob);
  return form;
}
