import type { SpiritMatch } from "./catalog-matcher";

interface LabelPhoto {
  /** An upright JPEG with no metadata. */
  bytes: Buffer;
  originalName: string;
}

export interface Recognition {
  /** At most five, best first. */
  matches: SpiritMatch[];
  /** A barcode that shows in the photo, as 14 digits. */
  barcode: string | null;
  tooLittleText: boolean;
}

export interface Recognizer {
  /** Rejects with a 503 refusal when it is too busy or takes too long. */
  recognize(photo: LabelPhoto): Promise<Recognition>;
}
