import { foldedWords } from "@copita/common/fold";
import { EXPORT_COLUMNS } from "@copita/common/spreadsheet/export-format";
import { SHARED_ROLES } from "@copita/common/spreadsheet/roles";
import {
  COLUMN_ROLES,
  type ColumnRole,
} from "@copita/validators/cellar-import";

/** How far down a heading row is looked for. */
export const MAX_TITLE_ROWS = 30;

/** Besides the export's own headings. Where two columns fit, the earlier spelling wins. */
const USUAL_HEADINGS: Partial<Record<ColumnRole, string>> = {
  name: "bottle name, product name, whisky name, whiskey name, spirit name, item name, full name, bottle, product, whisky, whiskey, bourbon, rum, gin, tequila, title, item, spirit, label, nom, nombre, nome, naam, namn, navn, flasche, bezeichnung",
  brand:
    "brand, brand name, distillery, distiller, producer, maker, marke, brennerei, destillerie, distillerie, marque, marca",
  expression:
    "expression, bottling, release, edition, variant, vintage, abfullung",
  age: "age, age statement, stated age, age years, age yrs, years, alter",
  barcode: "barcode, bar code, ean, upc, gtin",
  quantity:
    "quantity, qty, count, bottle count, number of bottles, no of bottles, number bottles, bottles, btls, stock, in stock, on hand, anzahl, quantite, cantidad, aantal, antal, antall",
  size: "bottle size, volume, bottle volume, capacity, ml, cl, litres, liters, grosse, inhalt, volumen, contenance, inhoud, volym",
  level:
    "fill level, fill, remaining, left, amount left, amount remaining, volume left, volume remaining, percent left, percent remaining, full, fullstand, niveau",
  status:
    "bottle status, open, opened, sealed, unopened, finished, empty, wishlist, wish list, open sealed, sealed open, open closed",
  price:
    "price paid, purchase price, paid, cost, unit price, price per bottle, preis, kaufpreis, prix, precio, prezzo, prijs, pris",
  purchaseDate:
    "date purchased, date of purchase, purchased, purchased on, date bought, bought, bought on, date acquired, acquired, kaufdatum, date dachat, date, datum, fecha",
  shelf:
    "storage, storage location, location, cabinet, rack, bin, lagerort, standort, regal, emplacement",
  note: "notes, comment, comments, remarks, tasting notes, description, notiz, notizen, bemerkung, commentaire",
  type: "spirit type, category, kind, typ",
  abv: "strength, alcohol, alc, alc vol, alkohol",
  pour: "pour size",
};

const UNIT_WORDS = ["in", "ml", "cl", "l", "oz", "eur", "usd", "gbp"];

const KNOWN_HEADINGS = [
  ...EXPORT_COLUMNS,
  ...COLUMN_ROLES.flatMap(
    (role) =>
      USUAL_HEADINGS[role]?.split(", ").map((heading) => ({ role, heading })) ??
      [],
  ),
].map(({ role, heading }) => ({ role, key: keyOf(heading) }));

const KNOWN_KEYS = new Set(KNOWN_HEADINGS.map(({ key }) => key));

/** "Size (ml)", "SIZE_ML" and "Size in cl" are all "size". */
function keyOf(heading: string): string {
  const words = foldedWords(
    heading.replace(/[([].*/s, "").replace("#", " number "),
  );
  const subject = words.filter((word) => !UNIT_WORDS.includes(word));
  return (subject.length > 0 ? subject : words).join("");
}

/** "Distillery/Brand" is known by its first half. */
function knownKeyOf(heading: string): string | undefined {
  return [heading, ...heading.split("/", 1)]
    .map(keyOf)
    .find((key) => KNOWN_KEYS.has(key));
}

export function rolesOf(headings: string[]): ColumnRole[] {
  const keys = headings.map(knownKeyOf);
  const roles = headings.map((): ColumnRole => "ignored");
  for (const { role, key } of KNOWN_HEADINGS) {
    const isWanted = SHARED_ROLES.includes(role) || !roles.includes(role);
    if (isWanted && keys.includes(key)) roles[keys.indexOf(key)] = role;
  }
  return roles;
}

/** The index of the row that looks most like headings, or -1 if none does. */
export function findHeadingRow(rows: string[][]): number {
  // Numbers count against a row, or a bottle of type "Whisky" would pass for headings.
  const scores = rows
    .slice(0, MAX_TITLE_ROWS)
    .map(
      (cells) =>
        cells.filter(knownKeyOf).length -
        cells.filter((cell) => /^\s*\d/.test(cell)).length,
    );
  return scores.indexOf(Math.max(1, ...scores));
}
