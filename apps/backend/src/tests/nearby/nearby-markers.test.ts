import { expect } from "vitest";
import { addSighting } from "../fixtures/nearby";
import { addSpirit } from "../fixtures/spirits";
import { test } from "../support/test";

const HOME = { lat: 51.51, lng: -0.14 };

async function markersAt(member, { lat, lng } = HOME) {
  return (await member.get(`/nearby?lat=${lat}&lng=${lng}`)).body.markers;
}

async function addSightings({ services }, sightings) {
  const spirit = await addSpirit(services);
  for (const sighting of sightings)
    await addSighting(services, { spiritId: spirit.id, ...sighting });
}

test("one member scanning at home makes no marker", async ({ api, member }) => {
  await addSightings(api, Array(5).fill({ ...HOME, userId: member.id }));

  expect(await markersAt(member)).toEqual([]);
});

test("two members make no marker, however they move about the neighbourhood", async ({
  api,
  member,
}) => {
  const partner = await api.member();
  await addSightings(
    api,
    [51.5, 51.51, 51.52].flatMap((lat) =>
      [member, partner].map(({ id }) => ({ ...HOME, lat, userId: id })),
    ),
  );

  expect(await markersAt(member)).toEqual([]);
});

test("three members in one cell make a marker there", async ({
  api,
  member,
}) => {
  await addSightings(api, [HOME, HOME, HOME]);

  expect(await markersAt(member)).toEqual([{ ...HOME, memberCount: 3 }]);
});

test("three scattered members share a marker in the middle of their block", async ({
  api,
  member,
}) => {
  await addSightings(
    api,
    [51.5, 51.51, 51.54].map((lat) => ({ ...HOME, lat })),
  );

  expect(await markersAt(member)).toEqual([
    { lat: 51.52, lng: -0.13, memberCount: 3 },
  ]);
});

test("a lone member beside a busy cell adds nothing to the map", async ({
  api,
  member,
}) => {
  await addSightings(api, [HOME, HOME, HOME, { ...HOME, lat: 51.52 }]);

  expect(await markersAt(member)).toEqual([{ ...HOME, memberCount: 3 }]);
});

test("sliding the circle's edge over a block shows its marker whole or not at all", async ({
  api,
  member,
}) => {
  await addSightings(
    api,
    [51.5, 51.51, 51.52, 51.53, 51.54].map((lat) => ({ ...HOME, lat })),
  );

  const answers = new Set();
  for (let lat = 51.7; lat < 51.8; lat += 0.01)
    answers.add(JSON.stringify(await markersAt(member, { ...HOME, lat })));

  expect([...answers].map((answer) => JSON.parse(answer))).toEqual([
    [{ lat: 51.52, lng: -0.13, memberCount: 5 }],
    [],
  ]);
});

test("a marker goes when one of its three members withdraws", async ({
  api,
  member,
}) => {
  await addSightings(api, [HOME, HOME, { ...HOME, userId: member.id }]);
  expect(await markersAt(member)).toHaveLength(1);

  await member.delete("/me/positions");

  expect(await markersAt(member)).toEqual([]);
});
