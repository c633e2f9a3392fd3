import { readdir } from "node:fs/promises";
import { addMinutes } from "date-fns/addMinutes";
import { sql } from "kysely";
import { describe, expect, vi } from "vitest";
import { cleanUp } from "@/jobs/clean-up";
import { eraseDepartedMembers } from "@/jobs/erasure";
import { signInCodeIn } from "../../../../../dev/stand-ins/server/mailbox";
import { captureLog } from "../support/log";
import {
  addRecords,
  type MemberRecords,
  PRIVATE,
} from "../support/member-records";
import { test as base } from "../support/test";
import type { TestApi } from "../support/test-api";

const test = base.extend<{ records: MemberRecords }>({
  records: [
    async ({ api, member }, provide) => provide(await addRecords(api, member)),
    { auto: true },
  ],
});

async function spiritPage({ friend, spiritId }: MemberRecords) {
  return (await friend.get(`/spirits/${spiritId}`)).body;
}

async function runJobs(api: TestApi) {
  api.setTime(addMinutes(new Date(), 10));
  await eraseDepartedMembers({ ...api.services, logger: captureLog().logger });
  await cleanUp(api.services);
}

async function tablesHolding({ db }: TestApi, text: string) {
  const holders = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } =
      await sql`SELECT FROM ${sql.table(name)} AS held WHERE held::text ILIKE ${`%${text}%`}`.execute(
        db,
      );
    if (rows.length > 0) holders.push(name);
  }
  return holders;
}

describe("deleting an account at once", () => {
  test("ends its sign-ins", async ({ member }) => {
    await member.delete("/me");

    expect((await member.get("/me")).status).toBe(401);
  });

  test("hides the profile", async ({ member, records: { friend } }) => {
    await member.delete("/me");

    expect((await friend.get(`/members/${member.id}`)).status).toBe(404);
  });

  test("cancels pending gifts both ways", async ({ api, member }) => {
    await member.delete("/me");

    expect(await api.db.selectFrom("gifts").select("state").execute()).toEqual([
      { state: "cancelled" },
      { state: "cancelled" },
    ]);
  });

  test("takes the member's name off their reviews", async ({
    member,
    records,
  }) => {
    await member.delete("/me");

    expect((await spiritPage(records)).reviews.items).toMatchObject([
      { nose: "Bonfire", author: null },
    ]);
  });

  test("deletes the reviews too when asked", async ({ member, records }) => {
    await member.delete("/me?deleteReviews=true");

    expect(await spiritPage(records)).toMatchObject({
      ratingCount: 0,
      reviews: { items: [] },
    });
  });

  test("frees the address for a fresh start", async ({ api, member }) => {
    const { authId: email, displayName, birthDate, country } = member;
    await member.delete("/me");

    await api.stranger.post("/auth/code", { email });
    const code = signInCodeIn(api.mailbox.sentTo(email)[0]);
    const { body } = await api.stranger.post("/auth/verify", {
      email,
      code,
      displayName,
      birthDate,
      country,
    });

    expect(body).toMatchObject({ isNewMember: true, user: { lxr: 0 } });
  });
});

describe("erasure", () => {
  test("leaves no trace of the member in any table", async ({
    api,
    member,
  }) => {
    await member.delete("/me");

    await runJobs(api);

    for (const trace of [member.id, member.authId, PRIVATE])
      expect(await tablesHolding(api, trace)).toEqual([]);
  });

  test("removes their photo files", async ({ api, member }) => {
    await member.delete("/me");

    await runJobs(api);

    expect(await readdir(api.mediaDirectory)).toEqual([]);
  });

  test("keeps their reviews, with no name or photo", async ({
    api,
    member,
    records,
  }) => {
    await member.delete("/me");

    await runJobs(api);

    expect(await spiritPage(records)).toMatchObject({
      ratingCount: 1,
      reviews: { items: [{ nose: "Bonfire", author: null, photoUrl: null }] },
    });
  });

  test("leaves a bottle that they gave with its recipient", async ({
    api,
    member,
    records: { friend, giftSent },
  }) => {
    await friend.post(`/gifts/${giftSent.id}/accept`);
    await member.delete("/me");

    await runJobs(api);

    expect((await friend.get("/cellar")).body.items).toMatchObject([
      { source: "gift" },
    ]);
  });

  test("removes a gift once both its members have left", async ({
    api,
    member,
    records: { friend },
  }) => {
    await member.delete("/me");
    await friend.delete("/me");

    await runJobs(api);

    expect(await api.db.selectFrom("gifts").selectAll().execute()).toEqual([]);
  });

  test("touches nobody who has stayed", async ({ api, member }) => {
    const before = await tablesHolding(api, member.id);

    await runJobs(api);

    expect(await tablesHolding(api, member.id)).toEqual(before);
  });

  test("resumes after an interruption", async ({ api, member }) => {
    const { mediaStore } = api.services;
    const { remove } = mediaStore;
    vi.spyOn(mediaStore, "remove")
      .mockImplementationOnce(remove)
      .mockRejectedValueOnce(new Error("The disk is away"));
    await member.delete("/me");
    await runJobs(api);
    expect(await readdir(api.mediaDirectory)).toHaveLength(1);

    await runJobs(api);

    expect(await readdir(api.mediaDirectory)).toEqual([]);
    expect(await tablesHolding(api, member.id)).toEqual([]);
  });
});
