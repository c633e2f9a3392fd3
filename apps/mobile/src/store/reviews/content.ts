import type { Review, Tasting } from "@copita/validators/review";
import type { LocalFile } from "@/lib/device/files";

/** A review as the member writes and reads it. It has at most one of the two kinds of photo. */
export interface ReviewContent extends Tasting {
  photo: {
    /** Chosen on this phone, and not uploaded yet. */
    file?: LocalFile;
    url?: string;
  };
}

export const BLANK_CONTENT: ReviewContent = {
  rating: 0,
  aroma: {},
  nose: "",
  palate: "",
  finish: "",
  photo: {},
};

export function contentOf(review: Review): ReviewContent {
  const { rating, aroma, nose, palate, finish, photoUrl } = review;
  const photo = photoUrl ? { url: photoUrl } : {};
  return { rating, aroma: aroma ?? {}, nose, palate, finish, photo };
}
