import { LIMITS } from "@ride-cargo/core";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { onWhite } from "./photoBackground";
import { keepAsJpeg, toUploadForm } from "./photoFile";
import type { PhotoService } from "./types";

const JPEG = "image/jpeg";

const SOURCES = {
  camera: {
    ask: () => ImagePicker.requestCameraPermissionsAsync(),
    open: (options: ImagePicker.ImagePickerOptions) => ImagePicker.launchCameraAsync(options),
  },
  gallery: {
    ask: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    open: (options: ImagePicker.ImagePickerOptions) => ImagePicker.launchImageLibraryAsync(options),
  },
};

/** Crops here too, because the browser's picker doesn't, and only ever shrinks. */
async function toSquareJpeg({ assets }: ImagePicker.ImagePickerResult): Promise<string | null> {
  if (!assets?.[0]) return null;
  const { uri, mimeType = JPEG } = assets[0];
  const upright = await ImageManipulator.manipulate(uri).renderAsync();
  const side = Math.min(upright.width, upright.height);
  const size = Math.min(side, LIMITS.photoPixels);
  const square = await ImageManipulator.manipulate(upright)
    .crop({
      originX: Math.floor((upright.width - side) / 2),
      originY: Math.floor((upright.height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: size, height: size })
    .renderAsync();
  return keepAsJpeg(mimeType === JPEG ? square : await onWhite(square));
}

export const photos: PhotoService = {
  async pick(source) {
    if (!(await SOURCES[source].ask()).granted) return { denied: true };
    const result = await SOURCES[source].open({
      mediaTypes: "images",
      allowsEditing: true,
      aspect: [1, 1],
    });
    return { uri: await toSquareJpeg(result) };
  },
  async recover() {
    const pending = await ImagePicker.getPendingResultAsync();
    if (pending && "code" in pending) throw new Error(pending.message);
    return pending && toSquareJpeg(pending);
  },
  toUploadForm,
};
