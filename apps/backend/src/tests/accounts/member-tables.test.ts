import { expect } from "vitest";
import {
  COLUMNS_THAT_KEEP_A_PHOTO,
  COLUMNS_THAT_KEEP_A_SPIRIT,
} from "@/jobs/clean-up";
import type { Db } from "@/schema/tables";
import { foreignKeysTo } from "../support/foreign-keys";
import { test } from "../support/test";

// Before adding a column here, make jobs/erasure.ts clear whatever else in its row is personal.
const OUTLIVES_THE_MEMBER = [
  "decisions.moderatorId",
  "gifts.fromUserId",
  "gifts.toUserId",
  "reports.reporterId",
  "reviews.userId",
  "spirits.ownerId",
];

/** The tables that point to `target`, or to a table whose rows go with it. */
async function tablesPointingTo(db: Db, target: string): Promise<string[]> {
  const tables = [];
  for (const { table, onDelete } of await foreignKeysTo(db, target)) {
    tables.push(table);
    if (onDelete === "CASCADE")
      tables.push(...(await tablesPointingTo(db, table)));
  }
  return tables;
}

async function columnsPointingTo(db: Db, target: string, onDelete?: string) {
  const keys = await foreignKeysTo(db, target);
  return new Set(
    keys
      .filter((key) => !onDelete || key.onDelete === onDelete)
      .map(({ column }) => column),
  );
}

test("the export holds every table that points to a member", async ({
  api,
  member,
}) => {
  const { body } = await member.get("/me/export");

  expect(
    (await tablesPointingTo(api.db, "users")).filter(
      (table) => !(table in body),
    ),
  ).toEqual([]);
});

test("erasure leaves behind only the rows that are meant to outlive a member", async ({
  database,
}) => {
  expect(await columnsPointingTo(database.db, "users", "SET NULL")).toEqual(
    new Set(OUTLIVES_THE_MEMBER),
  );
});

test("nothing can stop erasure but photos, which it removes first", async ({
  database,
}) => {
  expect(await columnsPointingTo(database.db, "users", "NO ACTION")).toEqual(
    new Set(["photos.userId"]),
  );
});

test("no column names a member without a foreign key", async ({
  database: { db },
}) => {
  const keyed = await columnsPointingTo(db, "users");
  const columns = (await db.introspection.getTables())
    .filter(({ isView }) => !isView)
    .flatMap((table) =>
      table.columns.map(({ name }) => `${table.name}.${name}`),
    );

  expect(
    columns.filter(
      (column) =>
        /(user|member|owner|moderator)Id$/i.test(column) && !keyed.has(column),
    ),
  ).toEqual([]);
});

test("clean-up knows every column that keeps a photo", async ({ database }) => {
  expect(await columnsPointingTo(database.db, "photos")).toEqual(
    new Set(COLUMNS_THAT_KEEP_A_PHOTO),
  );
});

test("clean-up knows every column that keeps a spirit", async ({
  database,
}) => {
  expect(await columnsPointingTo(database.db, "spirits", "NO ACTION")).toEqual(
    new Set(COLUMNS_THAT_KEEP_A_SPIRIT),
  );
});
