import { foldText } from "@copita/common/fold";
import { STYLES_BY_TYPE } from "@copita/common/styles";
import { SPIRIT_TYPES } from "@copita/validators/spirit";
import { describe, expect, test } from "vitest";
import { BARCODES } from "@/seeds/starter-catalog/barcodes";
import { STARTER_BOTTLES } from "@/seeds/starter-catalog/bottles";
import { OTHER_NAMES } from "@/seeds/starter-catalog/other-names";

const names = STARTER_BOTTLES.map(({ name }) => name);

describe("the starter bottles", () => {
  test("number at least 500", () => {
    expect(names.length).toBeGreaterThanOrEqual(500);
  });

  test("cover every type", () => {
    expect(new Set(STARTER_BOTTLES.map(({ type }) => type))).toEqual(
      new Set(SPIRIT_TYPES),
    );
  });

  test("share no name", () => {
    const folded = [...names, ...Object.values(OTHER_NAMES).flat()].map(
      foldText,
    );

    expect(folded).toEqual([...new Set(folded)]);
  });

  test("have only styles of their own type", () => {
    const misfits = STARTER_BOTTLES.filter(
      ({ type, style }) => style && !STYLES_BY_TYPE[type].includes(style),
    );

    expect(misfits).toEqual([]);
  });

  test("have the age that their name states", () => {
    const misfits = STARTER_BOTTLES.filter(
      ({ name, ageYears }) =>
        name.includes("Year Old") && !name.includes(` ${ageYears} Year Old`),
    );

    expect(misfits).toEqual([]);
  });

  test("include every bottle that is given a barcode or another name", () => {
    const mentioned = Object.keys({ ...BARCODES, ...OTHER_NAMES });

    expect(mentioned.filter((name) => !names.includes(name))).toEqual([]);
  });
});
