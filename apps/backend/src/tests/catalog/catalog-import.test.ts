import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { describe, expect } from "vitest";
import {
  barcode,
  BRITISH_COLUMBIA_CSV,
  michiganLine,
} from "@/import/__tests__/made-up-lists";
import { importCatalog, stateOfLists } from "@/import/import-catalog";
import { seedStarterCatalog } from "@/seeds/starter-catalog";
import { STARTER_BOTTLES } from "@/seeds/starter-catalog/bottles";
import { addSpirit } from "../fixtures/spirits";
import { test as base } from "../support/test";

const BOOK = "michigan/2030-01.txt";
const STARTER = {
  ...STARTER_BOTTLES[0],
  name: "Glen Test The Twelve",
  alsoListedAs: ["Glen Test 12 Year Old"],
  barcodes: [],
};

const test = base.extend(
  "catalog",
  async ({ database: { db } }, { onCleanup }) => {
    const directory = await mkdtemp(join(tmpdir(), "copita-lists-"));
    onCleanup(() => rm(directory, { recursive: true }));

    async function write(file: string, content: string) {
      await mkdir(dirname(join(directory, file)), { recursive: true });
      await writeFile(join(directory, file), content);
    }

    return {
      db,
      directory,
      write,
      async import(content = michiganLine(), file = BOOK) {
        await write(file, content);
        return importCatalog(db, directory);
      },
      spirits: () =>
        db
          .selectFrom("spirits")
          .selectAll()
          .where("status", "=", "active")
          .orderBy("name")
          .execute(),
      barcodes: () =>
        db.selectFrom("barcodes").selectAll().orderBy("barcode").execute(),
    };
  },
);

describe("an import", () => {
  test("reports what it read, merged and dropped", async ({ catalog }) => {
    const report = await catalog.import(
      michiganLine() +
        michiganLine({ code: 2 }) +
        michiganLine({ code: 3, name: "GLEN TEST W/2 GLS" }),
    );

    expect(report).toMatchObject({
      files: [{ file: BOOK, rows: 3 }],
      merged: 1,
      added: 1,
      dropped: new Map([["gift pack or multipack", 1]]),
    });
  });

  test("names a file that it cannot read, and changes nothing", async ({
    catalog,
  }) => {
    await catalog.write("oregon/2030-01.csv", "<html></html>");

    await expect(catalog.import()).rejects.toThrow(
      /Cannot read oregon\/2030-01.csv: No column/,
    );
    expect(await catalog.spirits()).toEqual([]);
  });

  test("keeps Open Food Facts apart from spirits", async ({ catalog }) => {
    await catalog.import(
      `code,product_name,brands,quantity\n${barcode(1)},Dry Gin,Tester,70 cl`,
      "open-food-facts/2030-01.csv",
    );

    expect(
      await catalog.db.selectFrom("openFoodFacts").selectAll().execute(),
    ).toEqual([{ barcode: barcode(1), name: "Tester Dry Gin", bottleMl: 700 }]);
    expect(await catalog.spirits()).toEqual([]);
  });

  test("makes no twin of a spirit that a moderator approved", async ({
    catalog,
  }) => {
    const { id } = await addSpirit(catalog, { name: "Glen Test 12" });
    await catalog.import();

    expect(await catalog.spirits()).toMatchObject([
      { id, name: "Glen Test 12" },
    ]);
  });

  test("is known to be done until a list changes", async ({ catalog }) => {
    await catalog.import();
    expect(await stateOfLists(catalog.db, catalog.directory)).toBe("imported");

    await catalog.write(BOOK, michiganLine({ code: 2 }));
    expect(await stateOfLists(catalog.db, catalog.directory)).toBe("new");
  });
});

describe("importing again", () => {
  test("writes nothing when the lists are the same", async ({ catalog }) => {
    await catalog.import();

    expect(await catalog.import()).toMatchObject({
      spirits: 1,
      added: 0,
      updated: 0,
    });
  });

  test("updates a spirit under the same id", async ({ catalog }) => {
    await catalog.import();
    const [{ id }] = await catalog.spirits();
    await catalog.import(michiganLine({ proof: "092.0" }));

    expect(await catalog.spirits()).toMatchObject([{ id, abvPct: 46 }]);
  });

  test("keeps the id when only another publisher still lists the spirit", async ({
    catalog,
  }) => {
    await catalog.import();
    const [{ id }] = await catalog.spirits();
    await rm(join(catalog.directory, BOOK));
    await catalog.import(BRITISH_COLUMBIA_CSV, "british-columbia/2030-02.csv");

    expect(await catalog.spirits()).toMatchObject([{ id }]);
  });

  test("changes only what no moderator has edited", async ({ catalog }) => {
    await catalog.import();
    await catalog.db
      .updateTable("spirits")
      .set({ name: "Renamed", editedFields: ["name"] })
      .execute();
    await catalog.import(michiganLine({ proof: "092.0" }));

    expect(await catalog.spirits()).toMatchObject([
      { name: "Renamed", abvPct: 46 },
    ]);
  });

  test("does not bring back a barcode that a moderator removed", async ({
    catalog,
  }) => {
    await catalog.import();
    await catalog.db.deleteFrom("barcodes").execute();
    await catalog.db
      .updateTable("spirits")
      .set({ editedFields: ["barcodes"] })
      .execute();
    await catalog.import();

    expect(await catalog.barcodes()).toEqual([]);
  });

  test("moves a barcode that the list has given to another spirit", async ({
    catalog,
  }) => {
    await catalog.import();
    await catalog.import(
      michiganLine({ code: 2, name: "TESTMORE RED", upc: barcode(1) }),
    );
    const [, testmore] = await catalog.spirits();

    expect(await catalog.barcodes()).toMatchObject([{ spiritId: testmore.id }]);
  });

  test("follows a moderator's merge", async ({ catalog }) => {
    await catalog.import();
    const { id } = await addSpirit(catalog, { name: "Survivor" });
    await catalog.db
      .updateTable("spirits")
      .set({ status: "merged", mergedIntoId: id })
      .where("id", "!=", id)
      .execute();
    await catalog.import();

    expect(await catalog.spirits()).toMatchObject([{ id, name: "Survivor" }]);
    expect(await catalog.barcodes()).toMatchObject([{ spiritId: id }]);
  });
});

describe("the starter catalog", () => {
  test("is added once by servers that start together", async ({ catalog }) => {
    await Promise.all([
      seedStarterCatalog(catalog.db),
      seedStarterCatalog(catalog.db),
    ]);

    expect(await catalog.spirits()).toHaveLength(STARTER_BOTTLES.length);
  });

  test("keeps its names when lists merge into it", async ({ catalog }) => {
    await seedStarterCatalog(catalog.db, [STARTER]);
    await catalog.import();

    expect(await catalog.spirits()).toMatchObject([{ name: STARTER.name }]);
    expect(await catalog.barcodes()).toHaveLength(1);
  });

  test("takes over a spirit that was imported before it", async ({
    catalog,
  }) => {
    await catalog.import();
    const [{ id }] = await catalog.spirits();
    await seedStarterCatalog(catalog.db, [STARTER]);
    await catalog.import();

    expect(await catalog.spirits()).toMatchObject([{ id, name: STARTER.name }]);
  });
});
