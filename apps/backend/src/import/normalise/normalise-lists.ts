import { toStoredBarcode } from "@copita/common/barcode";
import { foldText } from "@copita/common/fold";
import type { ListRow } from "../sources/list-row";
import type { ProductList, Publisher } from "../sources/publishers";
import { findBrand } from "./brands";
import { recase } from "./casing";
import { type DropReason, reasonToDrop } from "./exclusions";
import { classify, kindOfShelf } from "./kind";
import type { Listing } from "./listing";
import { joinTerms, readName, withoutPackaging } from "./name";
import { translateNotes } from "./notes";
import { joinNumbers } from "./numbers";
import { readOrigin } from "./origin";
import { completeCutName, repairWords } from "./repairs";
import { learnVocabulary, type Vocabulary } from "./vocabulary";
import { textOf, type Word } from "./words";

interface KeptRow {
  publisher: Publisher;
  row: ListRow;
  name: Word[];
  shelf: Word[];
}

const STRONGEST_ABV = 96;

export function normaliseLists(lists: ProductList[]): {
  listings: Listing[];
  drops: DropReason[];
} {
  const kept: KeptRow[] = [];
  const drops: DropReason[] = [];
  for (const { publisher, rows } of lists) {
    for (const row of rows) {
      const name = readName(row.name);
      const shelf = readName(row.category);
      const reason = reasonToDrop(row, withoutPackaging(name), shelf);
      if (reason) drops.push(reason);
      else kept.push({ publisher, row, name: withoutPackaging(name), shelf });
    }
  }
  const vocabulary = learnVocabulary(distinctNames(kept));
  return { listings: kept.map((row) => toListing(row, vocabulary)), drops };
}

function distinctNames(rows: KeptRow[]): Word[][] {
  const names = rows.map(({ publisher, row, name }) => {
    const whole = row.isCut ? name.slice(0, -1) : name;
    return [`${publisher} ${textOf(whole)}`, whole] as const;
  });
  return [...new Map(names).values()];
}

function toListing(
  { publisher, row, name, shelf }: KeptRow,
  vocabulary: Vocabulary,
): Listing {
  const whole = row.isCut ? completeCutName(name, vocabulary) : name;
  const { brand, words } = findBrand(recase(repairWords(whole, vocabulary)));
  const joined = joinNumbers(joinTerms(words));
  return {
    key: [publisher, row.code, foldText(row.name), row.vintage ?? ""].join(":"),
    source: publisher,
    code: row.code,
    words: joined,
    isCut: row.isCut ?? false,
    brand,
    ...classify(joined, kindOfShelf(shelf), brand?.kind),
    shelf,
    abvPct: row.abvPct && row.abvPct <= STRONGEST_ABV ? row.abvPct : null,
    origin: row.country ? readOrigin(row.country, row.region) : null,
    producer: row.producer || null,
    vendor: row.vendor || null,
    bottleMl: row.bottleMl ?? null,
    barcodes: (row.barcodes ?? [])
      .map(toStoredBarcode)
      .filter((barcode) => barcode !== null),
    notes: translateNotes(row.nose, row.palate),
  };
}
