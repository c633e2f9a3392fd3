import { toStoredBarcode } from "@copita/common/barcode";
import { foldText } from "@copita/common/fold";
import type { ListRow } from "../sources/list-row";
import type { ProductList, Publisher } from "../sources/publishers";
import { findBrand } from "./brands";
import { recase } from "./casing";
import { type DropReason, reasonToDrop } from "./exclusions";
import { classify, kindOfShelf } from "./kind";
import type { Listing } from "./listing";
import { learnMarks } from "./marks";
import { joinTerms, readName, withoutPackaging } from "./name";
import { translateNotes } from "./notes";
import { joinNumbers, withVintage } from "./numbers";
import { readOrigin } from "./origin";
import {
  completeCutName,
  correctTypos,
  hasShortForm,
  lengthenWords,
} from "./repairs";
import { rulingOn } from "./rulings";
import { believableAbv } from "./strength";
import { styleOf } from "./style";
import { learnVocabulary } from "./vocabulary";
import type { Word } from "./words";

interface Draft {
  publisher: Publisher;
  file: string;
  row: ListRow;
  words: Word[];
  isGarbled?: boolean;
  shelf: Word[];
}

export function normaliseLists(lists: ProductList[]): {
  listings: Listing[];
  drops: DropReason[];
} {
  const read = lists.flatMap((list) =>
    list.rows.map((row) => draftOrDrop(list, row)),
  );
  // A mended name can turn out to be a gift pack's.
  const repaired = repairNames(read.filter(isDraft)).map(
    (draft) => reasonToDrop(draft.row, draft.words, draft.shelf) ?? draft,
  );
  return {
    listings: withDistinctKeys(repaired.filter(isDraft).map(toListing)),
    drops: [...read, ...repaired].filter(
      (outcome) => typeof outcome === "string",
    ),
  };
}

function isDraft(outcome: Draft | DropReason): outcome is Draft {
  return typeof outcome !== "string";
}

function draftOrDrop(
  { publisher, file }: ProductList,
  row: ListRow,
): Draft | DropReason {
  if (row.isOtherDrink) return "not a spirit";
  const name = withoutPackaging(readName(row.name));
  const shelf = readName(row.category);
  return (
    reasonToDrop(row, name, shelf) ?? {
      publisher,
      file,
      row,
      words: findBrand(recase(name)).words,
      shelf,
    }
  );
}

/** Each name is mended from what all the others show. */
function repairNames(drafts: Draft[]): Draft[] {
  const vocabulary = learnVocabulary(
    drafts.map(({ publisher, row, words }) => ({
      publisher,
      words: row.isCut ? words.slice(0, -1) : words,
    })),
  );
  const restoreMarks = learnMarks(drafts.map(({ words }) => words));
  return drafts.map((draft) => {
    const whole = draft.row.isCut
      ? completeCutName(draft.words, vocabulary)
      : draft.words;
    const full = draft.row.isCramped ? lengthenWords(whole, vocabulary) : whole;
    const words = restoreMarks(correctTypos(full, vocabulary));
    return {
      ...draft,
      words,
      isGarbled: draft.row.isCramped && hasShortForm(words, vocabulary),
    };
  });
}

function toListing({
  publisher,
  file,
  row,
  words: repaired,
  isGarbled = false,
  shelf,
}: Draft): Listing {
  const { brand, words: branded } = findBrand(withoutPackaging(repaired));
  const words = withVintage(joinNumbers(joinTerms(branded)), row.vintage);
  const { kind, isKindNamed } = classify(words, {
    shelved: kindOfShelf(shelf),
    branded: brand?.kind,
    abvPct: row.abvPct,
  });
  return {
    key: [publisher, row.code, foldText(row.name), row.vintage].join(":"),
    source: publisher,
    file,
    code: row.code,
    words,
    isCut: row.isCut ?? false,
    isGarbled,
    brand,
    ruling: rulingOn(words, brand),
    kind,
    isKindNamed,
    shelf,
    abvPct: believableAbv(row.abvPct, {
      publisher,
      words,
      kind,
      style: styleOf(kind, words),
    }),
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

/** A later edition of a list can give one number and name to a bottle of another strength. */
function withDistinctKeys(listings: Listing[]): Listing[] {
  const firstStrengths = new Map(
    listings.toReversed().map(({ key, abvPct }) => [key, abvPct]),
  );
  return listings.map((listing) =>
    firstStrengths.get(listing.key) === listing.abvPct
      ? listing
      : { ...listing, key: `${listing.key}:${listing.abvPct}` },
  );
}
