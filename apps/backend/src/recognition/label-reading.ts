export interface TextLine {
  text: string;
  /** How sure the engine is of the letters, from 0 to 1. */
  confidence: number;
  /** The size of the letters, in the photo's pixels. */
  height: number;
}

/** What a worker finds in a photo, before the catalog is consulted. */
export interface LabelReading {
  lines: TextLine[];
  /** As 14 digits. */
  barcode: string | null;
}
