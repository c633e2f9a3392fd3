import type { Publisher } from "../sources/publishers";
import type { Kind } from "../tables/kinds";
import type { Origin } from "../tables/places";
import type { Brand } from "./brands";
import type { Ruling } from "./rulings";
import type { Word } from "./words";

/** One row of a list, in our own terms. */
export interface Listing {
  /** The same at every import of this row. */
  key: string;
  /** "catalog" is a starter bottle, or a spirit that a moderator approved. */
  source: Publisher | "catalog";
  file: string;
  /** The publisher's number for the product, or the id of the catalog's spirit. */
  code: string;
  words: Word[];
  isCut: boolean;
  /** A short form in the name could not be written out. */
  isGarbled: boolean;
  brand: Brand | null;
  ruling: Ruling;
  kind: Kind;
  /** The name gives the kind, which is surer than a shelf. */
  isKindNamed: boolean;
  shelf: Word[];
  abvPct: number | null;
  origin: Origin | null;
  producer: string | null;
  vendor: string | null;
  bottleMl: number | null;
  barcodes: string[];
  notes: string | null;
}
