import type { Kind } from "../kinds";

/** Brands, spelt as on their labels, that share an origin and a kind. What we are unsure of is left out. */
export interface BrandGroup {
  country?: string;
  region?: string;
  /** What a bottle is when its own name does not say. */
  kind?: Kind;
  /** Distillers, blenders and bottlers that sell under their own name. */
  houses?: string;
  /** Producers, and the brands that each makes. */
  madeBy?: Record<string, string>;
  /** Brands whose producer we do not know. */
  others?: string;
}
