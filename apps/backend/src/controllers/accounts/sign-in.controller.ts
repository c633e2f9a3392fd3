import type { SignIn, VerifyRequest } from "@copita/validators/auth";
import { Refusal } from "@/errors";
import type { Services } from "@/services";
import { redeemAtSignUp } from "@/controllers/codes/codes.controller";
import { refuseUnderage } from "./drinking-ages.controller";
import { startSession } from "./sessions.controller";
import {
  type CheckedCode,
  checkSignInCode,
  spendSignInCode,
} from "./sign-in-codes.controller";
import { findAccount, insertUser, readUser } from "./users.controller";

export async function signIn(
  services: Services,
  request: VerifyRequest,
  networkAddress: string,
): Promise<SignIn> {
  const code = await checkSignInCode(services, request, networkAddress);
  const account = await findAccount(services.db, request.email);
  if (!account) {
    const signedUp = await signUp(services, request, code);
    if (!request.promoCode) return signedUp;

    const redeemer = { userId: signedUp.user.id, networkAddress };
    const promoMessage = await redeemAtSignUp(
      services,
      redeemer,
      request.promoCode,
    );
    return { ...signedUp, promoMessage };
  }
  if (account.suspendedAt)
    throw new Refusal(
      403,
      "suspended",
      "This account is suspended. Contact us if you think that is a mistake.",
    );

  return services.db.transaction().execute(async (trx) => {
    await spendSignInCode(trx, code);
    const token = await startSession(trx, account.id, services.now());
    return { token, user: await readUser(trx, account.id), isNewMember: false };
  });
}

/** A refusal here leaves the code unspent, so the app can ask for what is missing and try again. */
async function signUp(
  services: Services,
  request: VerifyRequest,
  code: CheckedCode,
): Promise<SignIn> {
  const { email, displayName, birthDate, country } = request;
  if (!displayName || !birthDate || !country) {
    throw new Refusal(
      422,
      "profile_required",
      "A new member needs a display name, a birth date and a country.",
    );
  }
  await refuseUnderage(services, { birthDate, country });

  return services.db.transaction().execute(async (trx) => {
    await spendSignInCode(trx, code);
    const userId = await insertUser(trx, {
      email,
      displayName,
      birthDate,
      country,
      createdAt: services.now(),
    });
    const token = await startSession(trx, userId, services.now());
    return { token, user: await readUser(trx, userId), isNewMember: true };
  });
}
