import { expect } from "vitest";
import { addSighting, listSightings } from "../fixtures/nearby";
import { addSpirit } from "../fixtures/spirits";
import { test } from "../support/test";

const SOHO = { lat: 51.51, lng: -0.13 };
const BARCODE = "012345678905";

async function listAt(member, { lat, lng } = SOHO) {
  const { body } = await member.get(`/nearby?lat=${lat}&lng=${lng}`);
  return body.spirits.map(({ name, memberCount }) => [name, memberCount]);
}

async function addSeenSpirit({ services }, name, sighting = {}) {
  const spirit = await addSpirit(services, { name });
  await addSighting(services, { spiritId: spirit.id, ...SOHO, ...sighting });
  return spirit;
}

function addScannable({ services }) {
  return addSpirit(services, { name: "Scanned", barcodes: { [BARCODE]: 700 } });
}

test("only what was seen within 25 km and 30 days counts, across the 180° meridian too", async ({
  api,
  member,
}) => {
  await addSeenSpirit(api, "24 km east", { lat: 0, lng: -179.88 });
  await addSeenSpirit(api, "26 km west", { lat: 0, lng: 179.67 });
  await addSeenSpirit(api, "31 days old", { lat: 0, lng: 179.9, daysAgo: 31 });

  expect(await listAt(member, { lat: 0, lng: 179.9 })).toEqual([
    ["24 km east", 1],
  ]);
});

test("popularity counts members, however often each scans", async ({
  api,
  member,
}) => {
  const shared = await addSeenSpirit(api, "Shared");
  await addSighting(api.services, { spiritId: shared.id, ...SOHO });
  const own = await addSpirit(api.services, { name: "One fan" });
  for (let scan = 0; scan < 3; scan++)
    await addSighting(api.services, {
      spiritId: own.id,
      userId: member.id,
      ...SOHO,
    });

  expect(await listAt(member)).toEqual([
    ["Shared", 2],
    ["One fan", 1],
  ]);
});

test("the list holds twenty, and between equals the latest leads", async ({
  api,
  member,
}) => {
  for (let daysAgo = 21; daysAgo > 0; daysAgo--)
    await addSeenSpirit(api, `Day ${daysAgo}`, { daysAgo, userId: member.id });

  expect(await listAt(member)).toEqual(
    Array.from({ length: 20 }, (_, index) => [`Day ${index + 1}`, 1]),
  );
});

test("a bottle that is still a suggestion is not listed", async ({
  api,
  member,
}) => {
  const { id } = await addSpirit(api.services, { status: "pending" });
  await addSighting(api.services, { spiritId: id, ...SOHO });

  expect(await listAt(member)).toEqual([]);
});

test("a scan shows at once to a neighbour who has just looked on another instance", async ({
  api,
  startApi,
  member,
}) => {
  await addScannable(api);
  const neighbour = await (await startApi()).member();
  await listAt(neighbour);

  await member.post("/scan/barcode", { barcode: BARCODE, lat: 51.6, lng: 0 });

  expect(await listAt(neighbour)).toEqual([["Scanned", 1]]);
});

test("a kept answer lets go of what has grown too old", async ({
  api,
  member,
}) => {
  await addSeenSpirit(api, "Ageing", { daysAgo: 29.9 });
  expect(await listAt(member)).toEqual([["Ageing", 1]]);

  api.setTime(new Date(Date.now() + 3 * 3_600_000));

  expect(await listAt(member)).toEqual([]);
});

test("a member's activity goes the moment they delete their account", async ({
  api,
  member,
}) => {
  const leaver = await api.member();
  await addSeenSpirit(api, "Theirs", { userId: leaver.id });
  expect(await listAt(member)).toEqual([["Theirs", 1]]);

  await leaver.delete("/me");

  expect(await listAt(member)).toEqual([]);
});

test("a scan that ends after the account was deleted keeps no position", async ({
  api,
  member,
}) => {
  await member.delete("/me");

  await addSeenSpirit(api, "Late", { userId: member.id });

  expect(await listSightings(api.services)).toEqual([]);
});

test("erasing positions removes the member's own and no one else's", async ({
  api,
  member,
}) => {
  await addSeenSpirit(api, "Mine", { userId: member.id });
  await addSeenSpirit(api, "Theirs");
  await listAt(member);

  await member.delete("/me/positions");

  expect(await listAt(member)).toEqual([["Theirs", 1]]);
});

test("the server rounds a position that arrives exact", async ({
  api,
  member,
}) => {
  await addScannable(api);

  await member.post("/scan/barcode", {
    barcode: BARCODE,
    lat: 51.51364,
    lng: -0.13652,
  });

  expect(await listSightings(api.services)).toEqual([
    { userId: member.id, lat: 5151, lng: -14 },
  ]);
});

test("a scan that is put right counts for the right bottle", async ({
  api,
  member,
}) => {
  await addScannable(api);
  const right = await addSpirit(api.services, { name: "Right" });
  const scan = await member.post("/scan/barcode", {
    barcode: BARCODE,
    ...SOHO,
  });

  await member.put(`/scans/${scan.body.scanId}/spirit`, { spiritId: right.id });

  expect(await listAt(member)).toEqual([["Right", 1]]);
});

test.for([
  "",
  "lat=51",
  "lat=&lng=",
  "lat=91&lng=0",
  "lat=0&lng=1e9",
  "lat=north&lng=%00",
])("the place '%s' is refused", async (query, { member }) => {
  expect((await member.get(`/nearby?${query}`)).status).toBe(400);
});
