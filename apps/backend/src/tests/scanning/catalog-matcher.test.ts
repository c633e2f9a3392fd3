import { expect } from "vitest";
import { createCatalogMatcher } from "@/recognition/catalog-matcher";
import type { Db } from "@/schema/tables";
import { addSpirit } from "../fixtures/spirits";
import { test } from "../support/test";

/** A matcher that has already built its index, as on an instance that did not make the change. */
async function warmMatcher(db: Db) {
  const matcher = createCatalogMatcher(db);
  await matcher.matchNames([]);
  return async (name: string) =>
    (await matcher.matchNames([name])).flat().map(({ spiritId }) => spiritId);
}

function revisionOf(db: Db) {
  return db.selectFrom("catalogRevision").selectAll().execute();
}

test("a new spirit is matched at once", async ({ database }) => {
  const idsFor = await warmMatcher(database.db);

  const spirit = await addSpirit(database);

  expect(await idsFor(spirit.name)).toEqual([spirit.id]);
});

test("a renamed spirit is matched by its new name", async ({ database }) => {
  const spirit = await addSpirit(database);
  const idsFor = await warmMatcher(database.db);

  await database.db
    .updateTable("spirits")
    .set({ name: "Kilbrannan" })
    .execute();

  expect(await idsFor("Kilbrannan")).toEqual([spirit.id]);
});

test("a pending spirit is matched only once it is approved", async ({
  database,
}) => {
  const spirit = await addSpirit(database, { status: "pending" });
  const idsFor = await warmMatcher(database.db);
  expect(await idsFor(spirit.name)).toEqual([]);

  await database.db.updateTable("spirits").set({ status: "active" }).execute();

  expect(await idsFor(spirit.name)).toEqual([spirit.id]);
});

test("a merged spirit is no longer matched", async ({ database }) => {
  const twin = await addSpirit(database);
  const survivor = await addSpirit(database);
  const idsFor = await warmMatcher(database.db);

  await database.db
    .updateTable("spirits")
    .set({ status: "merged", mergedIntoId: survivor.id })
    .where("id", "=", twin.id)
    .execute();

  expect(await idsFor(twin.name)).toEqual([survivor.id]);
});

test("a deleted spirit is no longer matched", async ({ database }) => {
  const spirit = await addSpirit(database);
  const idsFor = await warmMatcher(database.db);

  await database.db.deleteFrom("spirits").execute();

  expect(await idsFor(spirit.name)).toEqual([]);
});

test("a new rating does not make every instance index again", async ({
  database,
}) => {
  await addSpirit(database);
  const before = await revisionOf(database.db);

  await database.db
    .updateTable("spirits")
    .set({ ratingAvg: 4, ratingCount: 1 })
    .execute();

  expect(await revisionOf(database.db)).toEqual(before);
});

test("a pending spirit does not make every instance index again", async ({
  database,
}) => {
  const before = await revisionOf(database.db);

  await addSpirit(database, { status: "pending" });
  await database.db
    .updateTable("spirits")
    .set({ name: "Kilbrannan" })
    .execute();
  await database.db.deleteFrom("spirits").execute();

  expect(await revisionOf(database.db)).toEqual(before);
});

test("an unfinished import does not lock the revision against other writers", async ({
  database,
}) => {
  const lock = database.db
    .selectFrom("catalogRevision")
    .selectAll()
    .forUpdate()
    .noWait();

  await database.db.transaction().execute(async (unfinished) => {
    await addSpirit({ db: unfinished });

    expect(await lock.execute()).toHaveLength(1);
  });
});
