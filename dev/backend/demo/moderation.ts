import { randomUUID } from "node:crypto";
import { reportReview } from "@/controllers/reviews/review-reports.controller";
import { postReview } from "@/controllers/reviews/reviews.controller";
import { reportMember } from "@/controllers/members/safety.controller";
import {
  suggestBarcode,
  suggestSpirit,
} from "@/controllers/scanning/suggestions.controller";
import type { Services } from "@/services";
import type { DemoMembers } from "./members";

export async function seedDemoModeration(
  services: Services,
  { sam, others }: DemoMembers,
): Promise<void> {
  const [spammer, ...reporters] = others.slice(-4);
  if (!spammer) throw new Error("The demo needs other members");
  const { id: spiritId } = await services.db
    .selectFrom("spirits")
    .select("id")
    .where("name", "=", "Lagavulin 8 Year Old")
    .executeTakeFirstOrThrow();

  const review = await postReview(services, spammer.id, {
    spiritId,
    rating: 1,
    nose: "Half price in my shop this week only. Message me!",
  });
  for (const reporter of reporters)
    await reportReview(services, reporter.id, review.id, "spam");
  await reportMember(services, sam.id, spammer.id, "spam");

  const scottish = { producer: null, country: "GB", abvPct: 43 };
  await suggestSpirit(services, sam.id, {
    id: randomUUID(),
    name: "Harbour Light Coastal Gin",
    type: "gin",
    ...scottish,
  });
  await suggestSpirit(services, spammer.id, {
    id: randomUUID(),
    name: "Lagavulin 16",
    type: "whisky",
    ...scottish,
  });
  // A code that starts with 2 is for use inside a shop, so it is on no real bottle.
  await suggestBarcode(services, sam.id, {
    spiritId,
    barcode: "2000000000015",
  });
}
