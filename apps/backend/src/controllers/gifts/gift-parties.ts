import type { Gift } from "@copita/validators/gift";
import type { PushAlert } from "@copita/validators/push";
import type { Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { pushTo } from "./push.controller";
import { lockUser } from "@/controllers/accounts/users.controller";

/** The giver and the recipient, unless they have been erased. */
export function partiesTo({
  fromUserId,
  toUserId,
}: Pick<Gift, "fromUserId" | "toUserId">): string[] {
  return [fromUserId, toUserId].filter((id) => id !== null);
}

/** Always in the same order, or two members who act on each other's gifts would each wait for the other. */
export async function lockParties(trx: Trx, userIds: string[]): Promise<void> {
  for (const userId of userIds.toSorted()) await lockUser(trx, userId);
}

/** Tells the member who did not act that the gift has changed. */
export function tellOtherParty(services: Services, gift: Gift): void {
  const wasAnswered = gift.state === "accepted" || gift.state === "declined";
  const userId = wasAnswered ? gift.fromUserId : gift.toUserId;
  if (userId) pushTo(services, userId, { alert: alertFor(gift) });
}

// Anyone may see a locked screen, so an alert holds neither the message nor the bottle.
function alertFor({ state, giver, recipient }: Gift): PushAlert | null {
  if (state === "pending" && giver) {
    return {
      title: `${giver.displayName} sent you a gift`,
      body: "Open your Gift inbox to see it.",
      box: "waiting",
    };
  }
  if (state === "accepted" && recipient) {
    return {
      title: `${recipient.displayName} accepted your gift`,
      body: "It is now in their collection.",
      box: "sent",
    };
  }
  return null;
}
