import type { NewCode } from "@copita/validators/code";
import type { GiftState } from "@copita/validators/gift";
import type { SpiritType } from "@copita/validators/spirit";
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { createCode } from "@/controllers/codes/code-manager.controller";
import { redeemCode } from "@/controllers/codes/codes.controller";
import { settleGift } from "@/controllers/gifts/gift-answers.controller";
import { sendGift } from "@/controllers/gifts/gift-sending.controller";
import type { Services } from "@/services";
import type { DemoMembers } from "./members";

type DemoGift = [
  from: string,
  to: string,
  type: SpiritType,
  daysAgo: number,
  state: Exclude<GiftState, "cancelled">,
  message?: string,
];

const GIFTS: DemoGift[] = [
  ["Marcus", "Sam", "bourbon", 75, "accepted", "Thanks for the spare room."],
  ["Isla", "Sam", "rum", 48, "accepted"],
  ["Isla", "Sam", "whisky", 20, "accepted", "Happy birthday! Save me a dram."],
  ["Sam", "Callum", "vodka", 30, "declined"],
  ["Sam", "Priya", "gin", 12, "accepted", "For the new flat."],
  ["Sam", "Kenji", "tequila", 2, "pending", "The one I told you about."],
  ["Amélie", "Sam", "cognac", 3, "pending"],
  ["Mateo", "Sam", "mezcal", 1, "pending", "Smoke, but not as you know it."],
];

export async function seedDemoGifts(
  services: Services,
  members: DemoMembers,
): Promise<void> {
  for (const gift of GIFTS) await addGift(services, members, gift);
  await addCodes(services, members);
}

async function addGift(
  services: Services,
  members: DemoMembers,
  [from, to, type, daysAgo, state, message]: DemoGift,
): Promise<void> {
  const backThen = {
    ...services,
    now: () => addDays(services.now(), -daysAgo),
  };
  const toUserId = idOf(members, to);
  const bestKnown = await services.db
    .selectFrom("spirits")
    .select("id")
    .where((eb) => eb.and({ type, status: "active" }))
    .orderBy("popularity", "desc")
    .limit(1)
    .executeTakeFirstOrThrow();

  const { id: giftId } = await sendGift(backThen, idOf(members, from), {
    toUserId,
    spiritId: bestKnown.id,
    message,
  });
  if (state !== "pending")
    await settleGift(backThen, toUserId, { giftId, outcome: state });
}

function idOf({ sam, others }: DemoMembers, name: string): string {
  const member = [sam, ...others].find(
    ({ displayName }) => displayName === name,
  );
  if (!member) throw new Error(`There is no demo member ${name}`);
  return member.id;
}

async function addCodes(
  services: Services,
  { sam, moderator, others }: DemoMembers,
): Promise<void> {
  // Codes belong to no member, so a run that was cut short leaves them behind.
  await services.db.deleteFrom("codes").execute();
  for (const code of demoCodes(services.now()))
    await createCode(services, moderator.id, code);

  const usedBy = {
    WELCOME: [sam, ...others],
    FAIR: others.slice(0, 6),
    EARLYBIRD: others.slice(0, 3),
  };
  for (const [code, members] of Object.entries(usedBy)) {
    for (const { id: userId } of members)
      await redeemCode(services, { userId, networkAddress: "demo" }, code);
  }
}

function demoCodes(now: Date): NewCode[] {
  const expiresAt = addDays(now, 365).toISOString();
  const tradeShow = {
    name: "Northern Spirits Fair",
    city: "Edinburgh",
    startDate: format(addDays(now, 45), "yyyy-MM-dd"),
  };
  return [
    {
      code: "EARLYBIRD",
      kind: "promo",
      offer: "A seat at our first tasting",
      maxUses: 3,
      expiresAt,
    },
    {
      code: "WELCOME",
      kind: "promo",
      offer: "A free nosing glass",
      maxUses: 100,
      expiresAt,
    },
    {
      code: "ISLA",
      kind: "referral",
      offer: "A guest place at Isla's tasting club",
      maxUses: 20,
      expiresAt,
    },
    {
      code: "FAIR",
      kind: "tradeshow",
      offer: "A free masterclass at the fair",
      maxUses: 200,
      expiresAt,
      tradeShow,
    },
  ];
}
