import { sureCandidate } from "@copita/common/candidates";
import fc from "fast-check";
import { expect, test } from "vitest";
import { wordsInLine } from "../matching/line-words";
import { matchLabel } from "../matching/match-label";
import { sum } from "../matching/sum";
import { indexOf, type TestSpirit } from "./catalog";

const RANGE = [
  "Kilbrannan 12 Year Old",
  "Kilbrannan 18 Year Old",
  "Kilbrannan Harbour Light",
].map((name) => ({ name, popularity: 20 }));

function lineOf(text: string, height = 60) {
  return {
    text,
    confidence: 0.95,
    centreX: 0,
    centreY: 0,
    angle: 0,
    length: text.length * height,
    height,
  };
}

/** A line is its text, or its text and its height. */
async function scan(
  spirits: TestSpirit[],
  lines: (string | [string, number])[],
) {
  const matches = matchLabel(
    await indexOf(spirits),
    lines.map((line) =>
      typeof line === "string" ? lineOf(line) : lineOf(...line),
    ),
  );
  const offered = matches.map(({ spiritId }) => spiritId);
  return {
    offered,
    first: offered[0],
    opened: sureCandidate(matches)?.spiritId,
  };
}

test("a label that shows a whole name opens it", async () => {
  expect((await scan(RANGE, ["KILBRANNAN", "AGED 18 YEARS"])).opened).toBe(
    "Kilbrannan 18 Year Old",
  );
});

test("a brand alone offers its range and opens nothing", async () => {
  expect(await scan(RANGE, ["KILBRANNAN"])).toMatchObject({
    offered: RANGE.map(({ name }) => name),
    opened: undefined,
  });
});

test("of two equal fits, the better known comes first", async () => {
  const spirits = [
    "Kilbrannan 8 Year Old",
    { name: "Kilbrannan 16 Year Old", popularity: 20 },
  ];

  expect((await scan(spirits, ["KILBRANNAN"])).first).toBe(
    "Kilbrannan 16 Year Old",
  );
});

test.each([
  ["lost spaces", ["KILBRANNANHARBOURLIGHT"]],
  ["added spaces", ["KIL BRANNAN", "HAR BOUR LIGHT"]],
  ["misread letters", ["KILBRAMNAN", "HARB0UR LICHT"]],
  ["first letters that curve out of sight", ["LBRANNAN", "HARBOUR LIGHT"]],
])("a name is found despite %s", async (_, lines) => {
  expect((await scan(RANGE, lines)).opened).toBe("Kilbrannan Harbour Light");
});

test("an age in words is the same age", async () => {
  expect((await scan(RANGE, ["KILBRANNAN", "EIGHTEEN"])).opened).toBe(
    "Kilbrannan 18 Year Old",
  );
});

test("a number is never matched loosely", async () => {
  expect(
    (await scan(["Kilbrannan 2019"], ["KILBRANNAN", "2018"])).opened,
  ).toBeUndefined();
});

test("a bottle's size is not taken for a number in a name", async () => {
  expect(
    (await scan([...RANGE, "Kilbrannan 70"], ["KILBRANNAN", "70 cl"])).opened,
  ).toBeUndefined();
});

test("large text outweighs small print", async () => {
  const lines: [string, number][] = [
    ["Ardmarnock", 15],
    ["TORRISDALE", 90],
  ];

  expect((await scan(["Ardmarnock", "Torrisdale"], lines)).first).toBe(
    "Torrisdale",
  );
});

test("the printed kind outweighs being better known", async () => {
  const spirits: TestSpirit[] = [
    { name: "Torrisdale Vodka", type: "vodka", popularity: 60 },
    { name: "Torrisdale Gin", type: "gin" },
  ];

  expect((await scan(spirits, ["TORRISDALE", "GIN"])).first).toBe(
    "Torrisdale Gin",
  );
});

test("the printed strength tells batches apart", async () => {
  const spirits = [
    { name: "Kilbrannan Batch 4", abvPct: 58.1 },
    { name: "Kilbrannan Batch 5", abvPct: 57.3 },
  ];

  expect(
    (await scan(spirits, ["KILBRANNAN", "BATCH", "57,3% vol"])).first,
  ).toBe("Kilbrannan Batch 5");
});

test("an expression that the catalog lacks does not open the flagship", async () => {
  const spirits = [
    { name: "Kilbrannan", popularity: 90 },
    "Torrisdale Madeira",
  ];

  expect(await scan(spirits, ["KILBRANNAN", "MADEIRA"])).toMatchObject({
    first: "Kilbrannan",
    opened: undefined,
  });
});

test("a famous bottle that barely fits does not hide one that fits well", async () => {
  const spirits = [{ name: "Ora", popularity: 100 }, "Kilbrannan Harbour"];

  expect((await scan(spirits, ["KILBRANNAN", ["ORA", 15]])).offered).toContain(
    "Kilbrannan Harbour",
  );
});

test("a faint match is offered only if the label names a kind of spirit", async () => {
  const spirits = ["Kilbrannan Harbour Light Reserve"];

  expect((await scan(spirits, ["KILBRANNAN"])).offered).toEqual([]);
  expect((await scan(spirits, ["KILBRANNAN", ["WHISKY", 15]])).offered).toEqual(
    spirits,
  );
});

test("a number counts in full, however few names hold it", async () => {
  const index = await indexOf(["Kilbrannan 46"]);

  expect(wordsInLine(index, "46").get("46")).toBe(1);
});

test("an unknown brand matches nothing, though its other words are known", async () => {
  expect(
    (await scan(RANGE, ["ZORVATH", "12 YEARS OLD", "SCOTCH WHISKY"])).offered,
  ).toEqual([]);
});

test("a beer that shares a spirit's name matches nothing", async () => {
  expect((await scan(["Torrisdale"], ["TORRISDALE", "LAGER"])).offered).toEqual(
    [],
  );
});

test("whatever the text, confidences add up to no more than one", async () => {
  const index = await indexOf(RANGE);
  const text = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.string(),
    fc.constantFrom(...RANGE.map(({ name }) => name)),
  );

  fc.assert(
    fc.property(fc.array(text), (texts) => {
      const matches = matchLabel(
        index,
        texts.map((line) => lineOf(line)),
      );
      expect(
        sum(matches.map(({ confidence }) => confidence)),
      ).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});
