import { randomUUID } from "node:crypto";
import type { CellarChanges } from "@copita/validators/cellar";
import { subDays } from "date-fns/subDays";
import { addItem, editItem } from "@/controllers/cellar/cellar.controller";
import { logPour } from "@/controllers/cellar/pours.controller";
import type { Services } from "@/services";
import type { DemoMembers } from "./members";

const DAYS_BETWEEN_POURS = 9;

interface DemoBottle extends CellarChanges {
  name: string;
  /** In ml, taken after the other changes. */
  pours?: number[];
}

/** Oldest first. */
const SAMS_BOTTLES: DemoBottle[] = [
  { name: "Hibiki Japanese Harmony", list: "wishlist" },
  { name: "Fortaleza Reposado", list: "wishlist" },
  { name: "Ardbeg Uigeadail", list: "wishlist" },
  { name: "Ardbeg 10 Year Old", state: "finished", price: 46 },
  { name: "Campari", remainingMl: 520, pourMl: 30, pours: [30, 30] },
  { name: "Cointreau", remainingMl: 400, pourMl: 20, pours: [20] },
  { name: "Maker's Mark", price: 29.5, pours: [60, 60, 40, 60] },
  { name: "Rémy Martin VSOP", price: 44, shelf: "Sideboard" },
  { name: "Del Maguey Vida", price: 42 },
  {
    name: "Springbank 15 Year Old",
    price: 110,
    purchaseDate: "2025-09-12",
    shelf: "Basement, rack 2",
    note: "From the trip to Campbeltown. Keep it for Dad's seventieth.",
  },
  {
    name: "Appleton Estate 12 Year Old Rare Casks",
    bottleMl: 750,
    remainingMl: 200,
    price: 41,
    pours: [40, 40],
  },
  { name: "Hendrick's Gin", remainingMl: 380, price: 32, pours: [50, 50] },
  { name: "Redbreast 12 Year Old", price: 52 },
  {
    name: "Lagavulin 16 Year Old",
    price: 79.95,
    purchaseDate: "2025-11-28",
    pours: [40],
  },
];

export async function seedDemoCellar(
  services: Services,
  { sam, others }: DemoMembers,
): Promise<void> {
  for (const bottle of SAMS_BOTTLES) await stock(services, sam.id, bottle);

  for (const [index, { id }] of others.entries()) {
    for (const { name } of SAMS_BOTTLES.slice(index, index + 3))
      await stock(services, id, { name });
  }
}

async function stock(
  services: Services,
  userId: string,
  {
    name,
    list = "collection",
    bottleMl = 700,
    pours = [],
    ...changes
  }: DemoBottle,
): Promise<void> {
  const { db, now } = services;
  const id = randomUUID();
  const spirit = await db
    .selectFrom("spirits")
    .select("id")
    .where("name", "=", name)
    .executeTakeFirstOrThrow();

  await addItem(db, userId, { id, spiritId: spirit.id, list, bottleMl });
  await editItem(db, userId, { itemId: id, changes });
  for (const [index, ml] of pours.entries()) {
    const daysAgo = (pours.length - index) * DAYS_BETWEEN_POURS;
    await logPour(services, userId, {
      id: randomUUID(),
      cellarItemId: id,
      ml,
      pouredAt: subDays(now(), daysAgo).toISOString(),
    });
  }
}
