import { readdir } from "node:fs/promises";
import { addHours } from "date-fns/addHours";
import { addJobAdhoc } from "graphile-worker";
import { expect } from "vitest";
import { startJobs } from "@/jobs";
import { cleanUp } from "@/jobs/clean-up";
import type { Tables } from "@/schema/tables";
import { addCellarItem } from "../fixtures/cellar";
import { addSpirit } from "../fixtures/spirits";
import { uploadPhoto } from "../support/photos";
import { test } from "../support/test";
import type { TestApi } from "../support/test-api";

const BARCODE = "012345678905";

async function cleanUpAfter(api: TestApi, hours: number) {
  api.setTime(addHours(new Date(), hours));
  await cleanUp(api.services);
}

function rowsOf(api: TestApi, table: keyof Tables) {
  return api.db.selectFrom(table).selectAll().execute();
}

test("a scan photo is erased within a day", async ({ api, member }) => {
  await uploadPhoto(member);

  await cleanUpAfter(api, 23.5);

  expect(await readdir(api.mediaDirectory)).toEqual([]);
});

test("a photo from this morning stays", async ({ api, member }) => {
  const url = await uploadPhoto(member);

  await cleanUpAfter(api, 12);

  expect((await member.get(url)).status).toBe(200);
});

test("a suggestion keeps its photo", async ({ api, member }) => {
  const photoUrl = await uploadPhoto(member);
  const spirit = await addSpirit(api);
  await member.post("/suggestions/barcodes", {
    barcode: BARCODE,
    spiritId: spirit.id,
    photoUrl,
  });

  await cleanUpAfter(api, 48);

  expect((await member.get(photoUrl)).status).toBe(200);
});

test.for([
  { days: 29, kept: 1 },
  { days: 31, kept: 0 },
])(
  "after $days days a scan has $kept positions",
  async ({ days, kept }, { api, member }) => {
    await addSpirit(api, { barcodes: { [BARCODE]: 700 } });
    await member.post("/scan/barcode", {
      barcode: BARCODE,
      lat: 55.63,
      lng: -6.15,
    });

    await cleanUpAfter(api, days * 24);

    expect(await rowsOf(api, "sightings")).toHaveLength(kept);
  },
);

test.for(["signInCodes", "rateLimits"] as const)(
  "an unfinished sign-in leaves nothing in %s",
  async (table, { api }) => {
    await api.stranger.post("/auth/code", { email: "taster@example.com" });

    await cleanUpAfter(api, 2);

    expect(await rowsOf(api, table)).toEqual([]);
  },
);

test("only expired sessions are removed", async ({ api }) => {
  await api.member();
  api.setTime(addHours(new Date(), 100 * 24));
  const later = await api.member();

  await cleanUpAfter(api, 200 * 24);

  expect(await rowsOf(api, "sessions")).toMatchObject([{ userId: later.id }]);
});

test("a pending spirit goes once no cellar holds it", async ({
  api,
  member,
}) => {
  await addSpirit(api, { status: "pending", ownerId: member.id });
  const { id } = await addSpirit(api, {
    status: "pending",
    ownerId: member.id,
  });
  await addCellarItem(api, { userId: member.id, spiritId: id });

  await cleanUpAfter(api, 0);

  expect(await rowsOf(api, "spirits")).toMatchObject([{ id }]);
});

test("the worker runs the job when it is due", async ({ api, member }) => {
  await uploadPhoto(member);
  api.setTime(addHours(new Date(), 48));
  await addJobAdhoc({ pgPool: api.services.pool }, "clean_up");

  const jobs = startJobs(api.services);

  await expect
    .poll(() => readdir(api.mediaDirectory), { timeout: 30_000 })
    .toEqual([]);
  await jobs.stop();
});
