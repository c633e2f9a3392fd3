import {
  QUEUE_LENGTH,
  type QueuedSuggestion,
  type SuggestionRuling,
} from "@copita/validators/moderation";
import type { List } from "@copita/validators/page";
import type { SpiritFacts } from "@copita/validators/spirit";
import type { Selectable, Updateable } from "kysely";
import { notFound, Refusal } from "@/errors";
import type { Tables, Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { awardBadges } from "@/controllers/rewards/badges.controller";
import { addBarcode } from "./catalog-barcodes";
import {
  changeFacts,
  editCatalog,
  holdActiveSpirit,
  holdSpirit,
} from "./catalog-edits";
import { recordDecision } from "./decisions.controller";
import { awardLxr } from "@/controllers/rewards/lxr.controller";
import { memberNameOf } from "@/controllers/members/member-names";
import { absorbTwin } from "./merging.controller";
import { withActiveSpirits } from "@/controllers/catalog/spirits.controller";
import { SUGGESTION_COLUMNS } from "@/controllers/scanning/suggestions.controller";
import { IS_CURRENT_MEMBER } from "@/controllers/members/visibility";

type SuggestionRecord = Selectable<Tables["suggestions"]>;

export async function listQueuedSuggestions({
  db,
  matcher,
}: Services): Promise<List<QueuedSuggestion>> {
  const suggestions = await db
    .selectFrom("suggestions")
    .innerJoin("users", "users.id", "suggestions.userId")
    .select(SUGGESTION_COLUMNS)
    .select(memberNameOf("suggestions.userId").as("author"))
    .where("state", "=", "pending")
    .where(IS_CURRENT_MEMBER)
    .orderBy("suggestions.createdAt")
    .limit(QUEUE_LENGTH)
    .execute();

  const matchesByPlace = await matcher.matchNames(
    suggestions.map(({ spirit }) => spirit.name),
  );
  const matches = await withActiveSpirits(
    db,
    matchesByPlace.flatMap((found, place) =>
      found.map(({ spiritId }) => ({ spiritId, place })),
    ),
  );
  const items = suggestions.map((suggestion, place) => ({
    ...suggestion,
    twins: matches
      .filter(
        (match) =>
          match.place === place && match.spiritId !== suggestion.spirit.id,
      )
      .map(({ spirit }) => spirit),
  }));
  return { items };
}

export async function ruleOnSuggestion(
  { db, now }: Services,
  moderatorId: string,
  id: string,
  verdict: SuggestionRuling,
): Promise<void> {
  await editCatalog(db, async (trx) => {
    const suggestion = await trx
      .selectFrom("suggestions")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirstOrThrow(() => notFound("suggestion"));
    if (suggestion.state !== "pending")
      throw new Refusal(
        409,
        "already_decided",
        "A moderator has decided this one already.",
      );

    if (verdict.ruling === "approve")
      await approve(trx, suggestion, verdict.facts, now());
    if (verdict.ruling === "twin")
      await markAsTwin(trx, suggestion, verdict.spiritId, now());
    if (verdict.ruling === "reject")
      await close(trx, id, {
        state: "rejected",
        rejectionReason: verdict.reason,
      });
    await recordDecision(
      trx,
      { moderatorId, action: `suggestion_${verdict.ruling}`, subject: id },
      now(),
    );
  });
}

async function approve(
  trx: Trx,
  suggestion: SuggestionRecord,
  facts: SpiritFacts | undefined,
  now: Date,
): Promise<void> {
  const { id, userId, kind, spiritId, barcode } = suggestion;
  const spirit = await holdSpirit(trx, spiritId);
  if (kind === "spirit") {
    if (facts) await changeFacts(trx, spirit, facts);
    await trx
      .updateTable("spirits")
      .set({ status: "active", ownerId: null })
      .where("id", "=", spiritId)
      .execute();
    await awardLxr(
      trx,
      { userId, reason: "suggestionApproved", sourceId: id },
      now,
    );
  }
  if (barcode) await addBarcode(trx, spiritId, barcode);
  await close(trx, id, { state: "approved" });
  await awardBadges(trx, userId, ["suggestionsApproved"]);
}

/** What was suggested is really `survivorId`: a pending spirit joins it, and a barcode goes to it. */
async function markAsTwin(
  trx: Trx,
  suggestion: SuggestionRecord,
  survivorId: string,
  now: Date,
): Promise<void> {
  const { id, kind, spiritId, barcode } = suggestion;
  await holdSpirit(trx, spiritId);
  await holdActiveSpirit(trx, survivorId);
  if (kind === "spirit") await absorbTwin(trx, spiritId, survivorId, now);
  if (barcode) await addBarcode(trx, survivorId, barcode);
  await close(trx, id, { state: "twin", spiritId: survivorId });
}

/** The photo was kept only for this decision. Let go, it is erased by the next clean-up. */
async function close(
  trx: Trx,
  id: string,
  outcome: Updateable<Tables["suggestions"]>,
): Promise<void> {
  await trx
    .updateTable("suggestions")
    .set({ ...outcome, photoUrl: null })
    .where("id", "=", id)
    .execute();
}
