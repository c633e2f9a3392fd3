import { randomUUID } from "node:crypto";
import { addCellarItem } from "../fixtures/cellar";
import { addGift } from "../fixtures/gifts";
import { addReview } from "../fixtures/reviews";
import { addSpirit } from "../fixtures/spirits";
import { uploadPhoto } from "./photos";
import type { TestApi, TestMember } from "./test-api";

export const KNOWN_BARCODE = "012345678905";

/** Every text below that is for the member's eyes only holds this word. */
export const PRIVATE = "Hush";

export type MemberRecords = Awaited<ReturnType<typeof addRecords>>;

/** Gives a member one record of each main kind. */
export async function addRecords(api: TestApi, member: TestMember) {
  const { services } = api;
  const userId = member.id;
  const friend = await api.member({
    displayName: "Isla",
    taste: { peaty: 5 },
    shareTaste: true,
  });
  const { id: spiritId } = await addSpirit(api, {
    ageYears: 12,
    barcodes: { [KNOWN_BARCODE]: 700 },
  });
  const bottle = await addCellarItem(api, {
    userId,
    spiritId,
    remainingMl: 500,
    note: `${PRIVATE} note`,
  });
  const pour = { id: randomUUID(), cellarItemId: bottle.id, ml: 40 };
  await member.post("/cellar/pours", pour);

  const photoUrl = await uploadPhoto(member, `${PRIVATE}.jpg`);
  const scan = await member.post("/scan/barcode", {
    barcode: KNOWN_BARCODE,
    lat: 55.63,
    lng: -6.15,
  });
  const suggestion = await member.post("/suggestions/spirits", {
    id: randomUUID(),
    name: `${PRIVATE} Gin`,
    type: "gin",
    producer: null,
    country: null,
    abvPct: null,
    photoUrl,
  });

  return {
    friend,
    spiritId,
    bottle,
    pour,
    photoUrl,
    scanId: scan.body.scanId,
    suggestion: suggestion.body,
    review: await addReview(services, {
      userId,
      spiritId,
      nose: "Bonfire",
      photoUrl: await uploadPhoto(member),
    }),
    giftSent: await addGift(services, {
      fromUserId: userId,
      toUserId: friend.id,
      spiritId,
      message: `${PRIVATE} message`,
    }),
    giftReceived: await addGift(services, {
      fromUserId: friend.id,
      toUserId: userId,
      spiritId,
    }),
  };
}
