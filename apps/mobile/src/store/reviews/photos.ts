import type { LocalFile } from "@/lib/device/files";
import type { AppThunk } from "@/store/types";
import { photoDiscarded, photoKept } from "./slice";

/** Lets the member pick a photo, and keeps it where it will survive a restart. Null if they pick none. */
export function chooseReviewPhoto(): AppThunk<LocalFile | null> {
  return async (dispatch, _, { device: { photos, files } }) => {
    const picture = await photos.choose();
    if (!picture) return null;

    const file = await files.keep(await photos.shrink(picture));
    dispatch(photoKept(file));
    return file;
  };
}

/** Only for when the app starts, because later an open editor may still hold a photo. */
export function discardUnusedPhotos(): AppThunk {
  return async (dispatch, getState, { device }) => {
    const { reviews, queue } = getState();
    const inUse = [
      ...Object.values(reviews.drafts).map(({ content }) => content.photo.file),
      ...queue.waiting.map(({ photo }) => photo),
      ...queue.refused.map(({ write }) => write.photo),
    ];

    for (const kept of reviews.keptPhotos) {
      if (inUse.some((file) => file?.uri === kept.uri)) continue;
      dispatch(photoDiscarded(kept));
      device.files.discard(kept);
    }
  };
}
