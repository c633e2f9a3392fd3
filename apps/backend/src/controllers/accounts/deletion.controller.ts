import type { AccountDeletion, DepartedUser } from "@copita/validators/account";
import { Refusal } from "@/errors";
import type { Services } from "@/services";
import { cancelPendingGifts } from "@/controllers/gifts/gift-cancelling";
import { pushSilently } from "@/controllers/gifts/push.controller";
import { deleteReviewsBy } from "@/controllers/reviews/review-deletion.controller";
import { endSessionsOf } from "./sessions.controller";
import { erasePositions } from "@/controllers/nearby/sightings.controller";
import { checkSignInCode, spendSignInCode } from "./sign-in-codes.controller";
import { findAccount, readUser } from "./users.controller";

/** Does what has to happen at once. The erasure job does the rest. */
export async function deleteAccount(
  services: Services,
  userId: string,
  { deleteReviews }: AccountDeletion,
): Promise<DepartedUser> {
  const now = services.now();
  const { user, giftParties } = await services.db
    .transaction()
    .execute(async (trx) => {
      if (deleteReviews) await deleteReviewsBy(trx, userId, now);
      const giftParties = await cancelPendingGifts(trx, userId);
      await trx
        .updateTable("users")
        .set({ deletionRequestedAt: now })
        .where("id", "=", userId)
        .execute();
      await endSessionsOf(trx, userId);
      await erasePositions(trx, userId);
      return { user: await readUser(trx, userId), giftParties };
    });

  pushSilently(services, giftParties);
  return { ...user, deletionRequestedAt: now.toISOString() };
}

/** For someone without the app, who proves with a mailed code that the account is theirs. */
export async function deleteAccountWithCode(
  services: Services,
  request: AccountDeletion & { email: string; code: string },
  networkAddress: string,
): Promise<void> {
  const code = await checkSignInCode(services, request, networkAddress);
  const account = await findAccount(services.db, request.email);
  if (!account)
    throw new Refusal(404, "not_found", "No Copita account has that address.");

  await services.db.transaction().execute((trx) => spendSignInCode(trx, code));
  await deleteAccount(services, account.id, request);
}
