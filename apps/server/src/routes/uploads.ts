import { readPhoto, uploadPhoto } from "../actions/photos";
import type { Handlers } from "./handlers";

export const uploadHandlers = {
  upload: (context, { file }) => uploadPhoto(context, file),
  photo: (context, { params }) => readPhoto(context, params.file),
} satisfies Partial<Handlers>;
