import type { DropReason } from "../normalise/exclusions";
import { nounOf } from "../normalise/families";
import { awardBarcodes } from "./barcodes";
import { type Bottling, hasKnownBrand, isBare, isVouchedFor } from "./bottling";
import { findDoubtful } from "./doubtful";

/** The bottlings to leave out of the catalog, and why. */
export function findUnfit(bottlings: Bottling[]): Map<Bottling, DropReason> {
  const barcodes = awardBarcodes(bottlings);
  const doubtful = findDoubtful(
    bottlings.filter(
      (bottling) => isVouchedFor(bottling) || isReadable(bottling),
    ),
    (bottling) => barcodes.has(bottling),
  );
  const unfit = new Map<Bottling, DropReason>();
  for (const bottling of bottlings) {
    const reason = reasonToLeaveOut(bottling, doubtful.has(bottling));
    if (reason) unfit.set(bottling, reason);
  }
  return unfit;
}

function reasonToLeaveOut(
  bottling: Bottling,
  isDoubtful: boolean,
): DropReason | null {
  if (isVouchedFor(bottling)) return null;
  if (bottling.listings.some(({ ruling }) => ruling.isLeftOut))
    return "left out by name";
  if (!isReadable(bottling)) return "name cannot be read";
  if (isSketchyLabel(bottling)) return "names only a brand or range";
  if (!isDoubtful) return null;
  return isBare(bottling)
    ? "names only a brand or range"
    : "too like another spirit to tell";
}

function isReadable({ fullestName, listings }: Bottling): boolean {
  return fullestName.length > 0 && listings.some(({ isGarbled }) => !isGarbled);
}

/** New York registers labels, whether or not they were ever sold. One that no shop lists must describe a bottle. */
function isSketchyLabel(bottling: Bottling): boolean {
  const { listings, abvPct, kind } = bottling;
  if (listings.some(({ source }) => source !== "new-york")) return false;
  const isOneUnknownWord =
    !hasKnownBrand(bottling) &&
    listings.every(({ words }) => words.length === 1);
  return abvPct === null || nounOf(kind) === "other" || isOneUnknownWord;
}
