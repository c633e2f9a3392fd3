import { poursLeft } from "@copita/common/bottle";
import {
  formatAmount,
  formatVolume,
  type VolumeUnit,
} from "@copita/common/volume";
import { countOf, formatCount } from "@copita/common/wording";
import type { CellarItem } from "@copita/validators/cellar";

// A price is the member's own note, in whichever currency they paid.
const PRICE_FORMAT = new Intl.NumberFormat("en", { minimumFractionDigits: 2 });

export function formatPaid(price: number): string {
  return PRICE_FORMAT.format(price);
}

/** "660 of 700 ml · 16 pours left", or only the size of a wish. */
export function describeLevel(item: CellarItem, unit: VolumeUnit): string {
  // A narrow row wraps the line, but never between a number and what it counts.
  return levelInWords(item, unit).replace(/(\d) /g, "$1\u00a0");
}

function levelInWords(item: CellarItem, unit: VolumeUnit): string {
  const size = formatVolume(item.bottleMl, unit);
  if (item.list === "wishlist") return size;
  if (item.state === "finished") return `Finished · 0 of ${size}`;

  const pours = countOf(poursLeft(item), "pour");
  if (item.state === "sealed") return `Sealed · ${size} · ${pours}`;
  return `${formatAmount(item.remainingMl, unit)} of ${size} · ${pours} left`;
}

/** What the member has of one spirit, such as "In your cellar: 1 open, 16 pours left". */
export function describeOwnership(items: CellarItem[]): string | null {
  const bottles = items.filter(({ list }) => list === "collection");
  const sealed = bottles.filter(({ state }) => state === "sealed");
  const open = bottles.filter(({ state }) => state === "open");
  const pours = open.reduce((sum, item) => sum + poursLeft(item), 0);

  const owned = [
    sealed.length > 0 && `${formatCount(sealed.length)} sealed`,
    open.length > 0 &&
      `${formatCount(open.length)} open, ${countOf(pours, "pour")} left`,
  ].filter(Boolean);

  if (owned.length > 0) return `In your cellar: ${owned.join(", ")}`;
  if (items.length > bottles.length) return "On your wishlist";
  if (bottles.length > 0)
    return `In your cellar: ${formatCount(bottles.length)} finished`;
  return null;
}
