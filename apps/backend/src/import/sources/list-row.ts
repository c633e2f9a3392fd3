/** A product as one publisher lists it. A reader leaves out what its list does not give. */
export interface ListRow {
  /** The publisher's own number for the product. */
  code: string;
  name: string;
  /** The name filled its column, so its end may be missing. */
  isCut?: boolean;
  /** The name nearly filled its column, so its words may be shortened. */
  isCramped?: boolean;
  /** The publisher's shelf, in its own words. */
  category: string;
  /** The list itself says that this is wine, beer or the like. */
  isOtherDrink?: boolean;
  isPack?: boolean;
  isPrivateBarrel?: boolean;
  abvPct: number | null;
  vintage?: number | null;
  country?: string;
  region?: string;
  producer?: string;
  /** Who sells it to the publisher: as often an importer as the producer. */
  vendor?: string;
  bottleMl?: number | null;
  barcodes?: string[];
  nose?: string;
  palate?: string;
}

export type Reader<Row> = (file: Uint8Array) => Row[] | Promise<Row[]>;

/** A publisher's readers, by the file extension that each takes. */
export type Readers<Row> = Partial<Record<string, Reader<Row>>>;

/** A barcode that has a name but no spirit. Scanning it offers the spirits that the name suggests. */
export interface NamedBarcode {
  barcode: string;
  name: string;
  bottleMl: number | null;
}
