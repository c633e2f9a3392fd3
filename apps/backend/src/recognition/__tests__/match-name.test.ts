import { sureCandidate } from "@copita/common/candidates";
import fc from "fast-check";
import { expect, test } from "vitest";
import { matchName } from "../matching/match-name";
import { indexOf, type TestSpirit } from "./catalog";

const CATALOG = [
  "Kilbrannan 12 Year Old",
  "Kilbrannan 12 Year Old Sherry Oak",
  "Kilbrannan Quarter Cask",
  "El Faro Añejo",
  "Glen Test 2019",
  { name: "Marchand VSOP", abvPct: 40 },
];

async function type(name: string, spirits: TestSpirit[] = CATALOG) {
  const matches = matchName(await indexOf(spirits), name);
  return {
    first: matches[0]?.spiritId,
    isSure: sureCandidate(matches) !== undefined,
  };
}

test.each([
  ["Kilbrannan 12 Year Old", "Kilbrannan 12 Year Old"],
  ["EL FARO ANEJO", "El Faro Añejo"],
  ["Kilbrannan 12yo", "Kilbrannan 12 Year Old"],
  ["Kilbrannan Twelve", "Kilbrannan 12 Year Old"],
  ["Kil Brannan 12", "Kilbrannan 12 Year Old"],
  ["Quarter Cask, Kilbrannan", "Kilbrannan Quarter Cask"],
  ["Marchand V.S.O.P. 70cl 40%", "Marchand VSOP"],
])("%s is surely %s", async (typed, name) => {
  expect(await type(typed)).toEqual({ first: name, isSure: true });
});

test.each([
  ["Kilbrannan QC", "Kilbrannan Quarter Cask"],
  ["Kilb 12", "Kilbrannan 12 Year Old"],
  ["Kilbranan 12", "Kilbrannan 12 Year Old"],
  ["Kilbrannan sherry", "Kilbrannan 12 Year Old Sherry Oak"],
  ["Elfaro", "El Faro Añejo"],
  ["Glen Test 2021", "Glen Test 2019"],
  ["Marchand VSOP 60%", "Marchand VSOP"],
  ["Marchand VSOP gin", "Marchand VSOP"],
])("%s offers %s, and asks", async (typed, name) => {
  expect(await type(typed)).toEqual({ first: name, isSure: false });
});

test("a shortened name means the well-known bottle", async () => {
  const spirits = [
    "Kilbrannan Peat",
    { name: "Kilbrannan Founder's Reserve", popularity: 90 },
  ];

  expect((await type("Kilbrannan", spirits)).first).toBe(
    "Kilbrannan Founder's Reserve",
  );
});

test("rare words that belong to other bottles do not hide the brand's own", async () => {
  const range = Array.from(
    { length: 30 },
    (_, cask) => `Kilbrannan 12 Cask ${100 + cask}`,
  );
  const spirits = [...CATALOG, ...range, "Viking Gold", "Honour Blend"];

  expect((await type("Kilbrannan 12 Viking Honour", spirits)).first).toBe(
    "Kilbrannan 12 Year Old",
  );
});

test("a name that fits two kinds of spirit asks which", async () => {
  const spirits: TestSpirit[] = [
    { name: "Torrisdale Gin", type: "gin" },
    { name: "Torrisdale Vodka", type: "vodka" },
  ];

  expect((await type("Torrisdale", spirits)).isSure).toBe(false);
});

test.each(["Zorvath Hollow", "", "the", "🥃"])(
  "%j matches nothing",
  async (typed) => {
    expect((await type(typed)).first).toBeUndefined();
  },
);

test("whatever is typed, confidences fall from at most one to at least zero", async () => {
  const index = await indexOf(CATALOG);
  const word = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom("Kilbrannan", "12", "Sherry", "QC", "El", "40%"),
  );

  fc.assert(
    fc.property(fc.array(word, { maxLength: 4 }), (words) => {
      const steps = [
        1,
        ...matchName(index, words.join(" ")).map(
          ({ confidence }) => confidence,
        ),
        0,
      ];
      expect(steps).toEqual(steps.toSorted((a, b) => b - a));
    }),
    { seed: 1 },
  );
});
