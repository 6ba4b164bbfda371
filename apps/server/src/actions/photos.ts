import { photoField } from "@ride-cargo/core";
import { KEEP } from "../limits";
import { invalidField, Refusal } from "../refusal";
import { cleanPhoto } from "../services/photos";
import { newPhotoName } from "../services/secrets";
import { claimPhoto, findAttachedPhoto, insertPhoto } from "../storage/photos";
import type { Db } from "../storage/tables";
import type { Context } from "./context";

export const PHOTO_GONE = "That photo is no longer available. Add it again";

const urlOf = (name: string) => `/uploads/${name}`;

export async function uploadPhoto({ db, clock }: Context, upload: Buffer) {
  const jpeg = await cleanPhoto(upload);
  const url = urlOf(newPhotoName());
  const reviewAt = clock.now() + KEEP.unattachedPhotoMs;
  await insertPhoto(db, { url, ownerId: null, reviewAt, jpeg });
  return { url };
}

export async function readPhoto({ db }: Context, name: string) {
  const url = photoField.safeParse(urlOf(name)).data;
  const photo = url && (await findAttachedPhoto(db, url));
  if (!photo) throw new Refusal("not_found", { message: "There is no such photo" });
  return photo.jpeg;
}

export async function attachPhoto(trx: Db, ownerId: string, url: string, field = "photoUrl") {
  if (!(await claimPhoto(trx, url, ownerId))) throw invalidField(field, PHOTO_GONE);
}
