import { describe, expect } from "vitest";
import { addSpirit } from "../fixtures/spirits";
import { atOnce, type Client } from "../support/client";
import { test } from "../support/test";

const BARCODE = "012345678905";

async function scan(member: Client, barcode = BARCODE) {
  return (await member.post("/scan/barcode", { barcode })).body;
}

async function lxrOf(member: Client) {
  return (await member.get("/me")).body.lxr;
}

describe("a barcode", () => {
  test.for([BARCODE, "0012345678905", "0 12345 67890 5"])(
    "written as %s finds its spirit",
    async (written, { api, member }) => {
      const spirit = await addSpirit(api, { barcodes: { [BARCODE]: 700 } });

      expect((await scan(member, written)).candidates).toEqual([
        { spirit, confidence: 1, bottleMl: 700 },
      ]);
    },
  );

  test("tells which size of the spirit was scanned", async ({
    api,
    member,
  }) => {
    await addSpirit(api, {
      barcodes: { [BARCODE]: 700, "042100005264": 1000 },
    });

    expect((await scan(member, "04252614")).candidates).toMatchObject([
      { bottleMl: 1000 },
    ]);
  });

  test("that two batches share is sure of neither", async ({ api, member }) => {
    await addSpirit(api, {
      name: "Glen Test Batch 1",
      barcodes: { [BARCODE]: 700 },
    });
    await addSpirit(api, {
      name: "Glen Test Batch 2",
      barcodes: { [BARCODE]: 700 },
    });

    expect((await scan(member)).candidates).toMatchObject([
      { confidence: 0.5 },
      { confidence: 0.5 },
    ]);
  });

  test("with a wrong check digit asks to check the number", async ({
    member,
  }) => {
    expect(await scan(member, "012345678904")).toEqual({
      reason: "invalid_barcode",
      message: expect.stringContaining("Check the number"),
    });
  });

  test("that nobody knows comes back, so that it can be suggested", async ({
    member,
  }) => {
    expect(await scan(member)).toMatchObject({
      candidates: [],
      unknownBarcode: `00${BARCODE}`,
    });
  });

  test("that only Open Food Facts knows offers a candidate without being sure", async ({
    api,
    member,
  }) => {
    const spirit = await addSpirit(api);
    await api.db
      .insertInto("openFoodFacts")
      .values({ barcode: `00${BARCODE}`, name: spirit.name })
      .execute();

    const { candidates } = await scan(member);

    expect(candidates).toMatchObject([{ spirit }]);
    expect(candidates[0].confidence).toBeLessThan(0.8);
  });
});

describe("LXR for scans", () => {
  test("is 5 for identifying a spirit", async ({ api, member }) => {
    await addSpirit(api, { barcodes: { [BARCODE]: 700 } });

    await scan(member);

    expect(await lxrOf(member)).toBe(5);
  });

  test("is nothing when no spirit is found", async ({ member }) => {
    await scan(member);

    expect(await lxrOf(member)).toBe(0);
  });

  test("stops at exactly 100 when thirty scans arrive at once", async ({
    api,
    member,
  }) => {
    api.setTime(new Date());
    await addSpirit(api, { barcodes: { [BARCODE]: 700 } });

    await atOnce(30, () => scan(member));

    expect(await lxrOf(member)).toBe(100);
  });

  test("starts again at midnight UTC", async ({ api, member }) => {
    await addSpirit(api, { barcodes: { [BARCODE]: 700 } });
    api.setTime("2027-01-07T23:59Z");
    await atOnce(21, () => scan(member));

    api.setTime("2027-01-08T00:00Z");
    await scan(member);

    expect(await lxrOf(member)).toBe(105);
  });

  test("is earned once however often the member chooses", async ({
    api,
    member,
  }) => {
    const spirit = await addSpirit(api);
    const { scanId } = await scan(member);

    await atOnce(3, () =>
      member.put(`/scans/${scanId}/spirit`, { spiritId: spirit.id }),
    );

    expect(await lxrOf(member)).toBe(5);
  });
});

describe("recent scans", () => {
  test("list a spirit once", async ({ api, member }) => {
    const spirit = await addSpirit(api, { barcodes: { [BARCODE]: 700 } });
    await atOnce(2, () => scan(member));

    expect((await member.get("/scans")).body.items).toMatchObject([
      { spirit, mode: "barcode" },
    ]);
  });

  test("cannot be changed by another member", async ({ api, member }) => {
    const spirit = await addSpirit(api);
    const { scanId } = await scan(member);
    const other = await api.member();

    expect(
      (await other.put(`/scans/${scanId}/spirit`, { spiritId: spirit.id }))
        .status,
    ).toBe(404);
  });
});
