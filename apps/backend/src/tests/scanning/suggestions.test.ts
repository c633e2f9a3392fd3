import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { addSpirit } from "../fixtures/spirits";
import { atOnce, type Client } from "../support/client";
import { uploadPhoto } from "../support/photos";
import { test } from "../support/test";

const barcode = "012345678905";

function suggest(member: Client, fields = {}) {
  return member.post("/suggestions/spirits", {
    id: randomUUID(),
    name: "Glen Test 2021",
    type: "whisky",
    producer: null,
    country: "GB",
    abvPct: 46.3,
    ...fields,
  });
}

async function namesScannedBy(member: Client) {
  const { body } = await member.post("/scan/barcode", { barcode });
  return body.candidates.map(({ spirit }) => spirit.name);
}

describe("a suggested spirit", () => {
  test("is saved as pending, with its photo and barcode", async ({
    member,
  }) => {
    const photoUrl = await uploadPhoto(member);

    const { body } = await suggest(member, { photoUrl, barcode });

    expect(body).toMatchObject({
      state: "pending",
      photoUrl,
      barcode: `00${barcode}`,
      spirit: { abvPct: 46.3, status: "pending" },
    });
  });

  test("is saved once when it is sent several times", async ({ member }) => {
    const id = randomUUID();

    await atOnce(4, () => suggest(member, { id }));

    expect((await member.get("/suggestions")).body.items).toHaveLength(1);
  });

  test("is accepted although a similar name exists", async ({
    api,
    member,
  }) => {
    await addSpirit(api, { name: "Glen Test 2019" });

    expect((await suggest(member, { name: "Glen Test 2021" })).status).toBe(
      200,
    );
  });

  test("is refused with an impossible strength", async ({ member }) => {
    expect((await suggest(member, { abvPct: 463 })).body.message).toContain(
      "from 1 to 96%",
    );
  });

  test("cannot carry another member's photo", async ({ api, member }) => {
    const photoUrl = await uploadPhoto(await api.member());

    expect((await suggest(member, { photoUrl })).status).toBe(404);
  });
});

describe("a suggested barcode", () => {
  test("works for its author at once", async ({ api, member }) => {
    const spirit = await addSpirit(api);

    await member.post("/suggestions/barcodes", {
      barcode,
      spiritId: spirit.id,
    });

    expect(await namesScannedBy(member)).toEqual([spirit.name]);
  });

  test("does not work for others while it is pending", async ({
    api,
    member,
  }) => {
    const spirit = await addSpirit(api);

    await member.post("/suggestions/barcodes", {
      barcode,
      spiritId: spirit.id,
    });

    expect(await namesScannedBy(await api.member())).toEqual([]);
  });

  test("is replaced by its author's later pick", async ({ api, member }) => {
    const wrong = await addSpirit(api, { name: "Glen Test 12 Year Old" });
    const right = await addSpirit(api, { name: "Glen Test 18 Year Old" });

    await member.post("/suggestions/barcodes", { barcode, spiritId: wrong.id });
    await member.post("/suggestions/barcodes", { barcode, spiritId: right.id });

    expect(await namesScannedBy(member)).toEqual([right.name]);
  });
});
