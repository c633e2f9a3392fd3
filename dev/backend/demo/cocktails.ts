import { randomUUID } from "node:crypto";
import type { Ingredient } from "@copita/common/cocktails/shelves";
import type { Position } from "@copita/validators/position";
import type { SpiritType } from "@copita/validators/spirit";
import type { User } from "@copita/validators/user";
import { changePantry } from "@/controllers/cocktails/cocktails.controller";
import { recordSighting } from "@/controllers/nearby/sightings.controller";
import type { Services } from "@/services";
import type { DemoMembers } from "./members";

const SAMS_PANTRY: Ingredient[] = [
  "lemon juice",
  "lime juice",
  "sugar syrup",
  "soda water",
  "tonic water",
  "aromatic bitters",
  "mint",
];

interface DemoCity extends Position {
  name: string;
  tastes: SpiritType[];
}

const CITIES: DemoCity[] = [
  { name: "London", lat: 51.51, lng: -0.13, tastes: ["gin", "whisky", "rum"] },
  { name: "Edinburgh", lat: 55.93, lng: -3.2, tastes: ["whisky"] },
  { name: "Paris", lat: 48.86, lng: 2.35, tastes: ["cognac", "rum", "other"] },
  { name: "New York", lat: 40.73, lng: -73.99, tastes: ["bourbon", "tequila"] },
  { name: "Tokyo", lat: 35.69, lng: 139.7, tastes: ["whisky", "gin"] },
];

/** Where members meet, in degrees north and east of a city's centre. */
const HAUNTS = [
  [0, 0],
  [0.01, 0.01],
  [0, -0.02],
  [0.02, 0.09],
  [0.03, 0.11],
  [-0.05, 0.02],
  [0.06, -0.05],
  [-0.03, -0.15],
  [-0.04, -0.17],
  [-0.04, 0.16],
] as const;

const SPIRITS_PER_CITY = 20;

export async function seedDemoCocktails(
  services: Services,
  { sam, others }: DemoMembers,
): Promise<void> {
  for (const ingredient of SAMS_PANTRY)
    await changePantry(services.db, sam.id, { ingredient, isStocked: true });

  for (const city of CITIES) await addActivity(services, city, others);
}

/** Each bottle is passed round at one haunt, and the better known it is, the more members try it. */
async function addActivity(
  { db, now }: Services,
  { lat, lng, tastes }: DemoCity,
  members: User[],
): Promise<void> {
  const spirits = await db
    .selectFrom("spirits")
    .select("id")
    .where("type", "in", tastes)
    .where("status", "=", "active")
    .orderBy("popularity", "desc")
    .orderBy("name")
    .limit(SPIRITS_PER_CITY)
    .execute();

  for (const [rank, spirit] of spirits.entries()) {
    const [north, east] = HAUNTS[rank % HAUNTS.length] ?? HAUNTS[0];
    const sighting = { spiritId: spirit.id, lat: lat + north, lng: lng + east };
    const tasters = members.slice(
      0,
      Math.ceil(members.length / (1 + rank / 3)),
    );
    await Promise.all(
      tasters.map(({ id }) =>
        recordSighting(
          db,
          { ...sighting, userId: id, sourceId: randomUUID() },
          now(),
        ),
      ),
    );
  }
}
