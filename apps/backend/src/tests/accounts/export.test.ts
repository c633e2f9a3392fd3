import { expect } from "vitest";
import { addBlock } from "../fixtures/members";
import { addRecords, PRIVATE } from "../support/member-records";
import { test } from "../support/test";
import type { TestMember } from "../support/test-api";

async function exportOf(member: TestMember) {
  return (await member.get("/me/export")).body;
}

test("the export holds the account", async ({ member }) => {
  expect(await exportOf(member)).toMatchObject({
    version: 1,
    user: { email: member.authId, birthDate: "1990-04-23" },
  });
});

test("the export holds the member's records, with their spirits' names", async ({
  api,
  member,
}) => {
  await addRecords(api, member);
  const spiritName = "Glen Test 12 Year Old";

  expect(await exportOf(member)).toMatchObject({
    cellarItems: [{ spiritName, remainingMl: 460, note: `${PRIVATE} note` }],
    pours: [{ ml: 40 }],
    reviews: [{ spiritName, nose: "Bonfire" }],
    gifts: [{ spiritName }, { spiritName }],
  });
});

test("the export leaves out the hash of a session's token", async ({
  member,
}) => {
  expect((await exportOf(member)).sessions).toEqual([
    {
      userId: member.id,
      createdAt: expect.any(String),
      expiresAt: expect.any(String),
    },
  ]);
});

test("the export does not say who has blocked the member", async ({
  api,
  member,
}) => {
  const other = await api.member();
  await addBlock(api.services, { userId: other.id, blockedId: member.id });

  expect(JSON.stringify(await exportOf(member))).not.toContain(other.id);
});
