import { PUBLISHERS } from "../sources/publishers";
import type { Bottling } from "./bottling";

export interface SizedBarcode {
  barcode: string;
  bottleMl: number | null;
}

type SizeByBottling = Map<Bottling, number | null>;

/** A list that puts one barcode on more bottles than this is using it as a placeholder. */
const MOST_SHARERS = 5;

/** A barcode goes where the most reliable list that has it puts it, which may be on several bottles. */
export function awardBarcodes(
  bottlings: Bottling[],
): Map<Bottling, SizedBarcode[]> {
  const awarded = new Map<Bottling, SizedBarcode[]>();
  const settled = new Set<string>();
  for (const publisher of PUBLISHERS) {
    for (const [barcode, sizes] of claimsOf(publisher, bottlings)) {
      if (settled.has(barcode) || sizes.size > MOST_SHARERS) continue;
      settled.add(barcode);
      for (const [bottling, bottleMl] of sizes)
        awarded.set(bottling, [
          ...(awarded.get(bottling) ?? []),
          { barcode, bottleMl },
        ]);
    }
  }
  return awarded;
}

function claimsOf(
  publisher: string,
  bottlings: Bottling[],
): Map<string, SizeByBottling> {
  const claims = new Map<string, SizeByBottling>();
  for (const bottling of bottlings) {
    for (const { source, barcodes, bottleMl } of bottling.listings) {
      if (source !== publisher) continue;
      for (const barcode of barcodes)
        claims.set(
          barcode,
          (claims.get(barcode) ?? new Map()).set(bottling, bottleMl),
        );
    }
  }
  return claims;
}
