import type { JsonSchema } from "./operations";

const WRONG_KINDS = [undefined, null, true, [], {}];
const BAD_NUMBERS = [
  0,
  -1,
  0.5,
  1e-320,
  2 ** 31,
  2 ** 53 - 1,
  -1e308,
  1e308,
  "NaN",
];
const BAD_TEXTS = [
  "",
  " ",
  "a\0b",
  "\ud83e",
  "🥃🥃",
  "İßǅ\u202e",
  "%_\\",
  `'"):*&|!<b>`,
  "__proto__",
  "constructor",
  "x".repeat(3000),
];
const BAD_BY_FORMAT = {
  uuid: [
    "00000000-0000-0000-0000-000000000000",
    "ABCDEFAB-0000-4000-8000-000000000000",
  ],
  date: ["0000-01-01", "9999-12-31", "2023-02-29"],
  "date-time": [
    "0000-01-01T00:00:00Z",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "2020-01-01T00:00:00+23:59",
  ],
  binary: [
    new File([], ""),
    new File(["\0".repeat(99)], "a\0b.csv"),
    new File(["PK\x03\x04"], "🥃.xlsx"),
  ],
};

export const EVERY_BAD_VALUE = [
  ...WRONG_KINDS,
  ...BAD_NUMBERS,
  ...BAD_TEXTS,
  ...Object.values(BAD_BY_FORMAT).flat(),
];

/** Each function takes a valid value and gives a copy with one part of it spoilt. */
export function waysToSpoil(schema: JsonSchema): ((valid) => unknown)[] {
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  if (choice) return waysToSpoil(choice);

  if (schema.items) {
    const inItems = waysToSpoil(schema.items).map((spoil) => (valid) => [
      spoil(valid?.[0]),
    ]);
    return [...inItems, (valid = []) => [...valid, ...valid]];
  }
  if (schema.properties) {
    return Object.entries(schema.properties).flatMap(([name, property]) =>
      [...waysToSpoil(property), ...WRONG_KINDS.map((bad) => () => bad)].map(
        (spoil) => (valid) => ({ ...valid, [name]: spoil(valid?.[name]) }),
      ),
    );
  }
  return badValuesFor(schema).map((bad) => () => bad);
}

function badValuesFor({
  type,
  format,
  minimum,
  maximum,
  maxLength,
}: JsonSchema) {
  if (/number|integer/.test(String(type)))
    return [...BAD_NUMBERS, minimum, maximum];
  if (format in BAD_BY_FORMAT) return [...BAD_BY_FORMAT[format], "a\0b"];
  // One character that folds into eighteen, as often as is allowed.
  return [...BAD_TEXTS, "ﷺ".repeat(Math.min(maxLength ?? 1, 1000))];
}
