import type { AccountDeletion, DepartedUser } from "@copita/validators/account";
import { Refusal } from "@/errors";
import type { Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { cancelPendingGifts } from "./gift-answers.controller";
import { deleteReviewsBy } from "./reviews.controller";
import { erasePositions } from "./sightings.controller";
import { checkSignInCode, spendSignInCode } from "./sign-in-codes.controller";
import { findAccount, readUser } from "./users.controller";

export function deleteAccount(
  { db, now }: Services,
  userId: string,
  choice: AccountDeletion,
): Promise<DepartedUser> {
  return db
    .transaction()
    .execute((trx) => closeAccount(trx, userId, choice, now()));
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

  await services.db.transaction().execute(async (trx) => {
    await spendSignInCode(trx, code);
    await closeAccount(trx, account.id, request, services.now());
  });
}

/** What has to happen at once. The erasure job does the rest. */
async function closeAccount(
  trx: Trx,
  userId: string,
  { deleteReviews }: AccountDeletion,
  now: Date,
): Promise<DepartedUser> {
  if (deleteReviews) await deleteReviewsBy(trx, userId, now);
  await cancelPendingGifts(trx, userId);
  await trx
    .updateTable("users")
    .set({ deletionRequestedAt: now })
    .where("id", "=", userId)
    .execute();
  await trx.deleteFrom("sessions").where("userId", "=", userId).execute();
  await erasePositions(trx, userId);
  return {
    ...(await readUser(trx, userId)),
    deletionRequestedAt: now.toISOString(),
  };
}
