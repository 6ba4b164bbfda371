import { photoField } from "@ride-cargo/core";
import type { PhotoSource } from "../../services/types";
import { api, UNTRACKED } from "../api";
import { toFailure } from "../failures";
import { awaitingPhotoSet, type FormName } from "../slices/drafts";
import type { AppThunk } from "../store";

export const isUploaded = (photo: string) => photoField.safeParse(photo).success;

/** The server's address for a form's photo, uploading it first if it is still on the phone. */
export const uploadPhoto =
  (photo: string): AppThunk<Promise<string>> =>
  async (dispatch) => {
    if (isUploaded(photo)) return photo;
    const { data, error } = await dispatch(api.endpoints.upload.initiate(photo, UNTRACKED));
    if (data) return data.url;
    const failure = toFailure(error);
    throw { ...failure, fields: {}, message: `The photo couldn't be uploaded. ${failure.message}` };
  };

export const pickPhoto =
  (
    form: FormName | null,
    source: PhotoSource,
  ): AppThunk<Promise<{ uri: string | null } | { denied: true }>> =>
  async (dispatch, getState, { photos, save }) => {
    dispatch(awaitingPhotoSet(form));
    await save(getState());
    try {
      return await photos.pick(source);
    } finally {
      dispatch(awaitingPhotoSet(null));
    }
  };

/** The photo that was being picked when the app was ended, if the phone kept it. */
export const recoverPhoto =
  (): AppThunk<Promise<string | null>> =>
  (dispatch, _, { photos }) => {
    dispatch(awaitingPhotoSet(null));
    return photos.recover();
  };
