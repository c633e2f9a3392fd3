import { randomInt, timingSafeEqual } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import { Refusal } from "@/errors";
import type { Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { keyedHash } from "@/controllers/hashes";
import {
  countTry,
  forgiveTry,
  type RateLimit,
} from "@/controllers/rate-limits";

const CODE_LIFETIME_MINUTES = 10;

const SENDS_PER_EMAIL: RateLimit = {
  name: "code-sends",
  tries: 10,
  perMinutes: 60,
};
const GUESSES_PER_EMAIL: RateLimit = {
  name: "code-guesses",
  tries: 5,
  perMinutes: 30,
};
// Generous, because a whole trade show can share one network address.
const SENDS_PER_NETWORK: RateLimit = {
  name: "network-sends",
  tries: 600,
  perMinutes: 60,
};
const GUESSES_PER_NETWORK: RateLimit = {
  name: "network-guesses",
  tries: 1500,
  perMinutes: 60,
};

/** A code that was right when it was checked, and is not spent yet. */
export interface CheckedCode {
  emailHash: string;
  codeHash: string;
}

export async function sendSignInCode(
  services: Services,
  email: string,
  networkAddress: string,
): Promise<void> {
  await countTry(services, SENDS_PER_NETWORK, networkAddress);
  await countTry(services, SENDS_PER_EMAIL, email);

  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const row = {
    ...hashesOf(services, email, code),
    expiresAt: addMinutes(services.now(), CODE_LIFETIME_MINUTES),
  };
  await services.db
    .insertInto("signInCodes")
    .values(row)
    .onConflict((conflict) => conflict.column("emailHash").doUpdateSet(row))
    .execute();
  await mailCode(services, email, code);
}

export async function checkSignInCode(
  services: Services,
  { email, code }: { email: string; code: string },
  networkAddress: string,
): Promise<CheckedCode> {
  // Counted before it is judged, so that guesses sent at once cannot outrun the limit.
  await countTry(services, GUESSES_PER_NETWORK, networkAddress);
  await countTry(services, GUESSES_PER_EMAIL, email);

  const guess = hashesOf(services, email, code);
  const sent = await services.db
    .selectFrom("signInCodes")
    .selectAll()
    .where("emailHash", "=", guess.emailHash)
    .executeTakeFirst();
  if (
    !sent ||
    !timingSafeEqual(Buffer.from(sent.codeHash), Buffer.from(guess.codeHash))
  )
    throw wrongCode();

  await forgiveTry(services, GUESSES_PER_EMAIL, email);
  if (new Date(sent.expiresAt) <= services.now()) {
    throw new Refusal(
      401,
      "code_expired",
      "That code has expired. Ask for a new one.",
    );
  }
  return guess;
}

/** Of two requests that hold the same code, only the one that deletes it goes on. */
export async function spendSignInCode(
  trx: Trx,
  { emailHash, codeHash }: CheckedCode,
): Promise<void> {
  await trx
    .deleteFrom("signInCodes")
    .where("emailHash", "=", emailHash)
    .where("codeHash", "=", codeHash)
    .returning("emailHash")
    .executeTakeFirstOrThrow(() => wrongCode());
}

async function mailCode(
  { mailer }: Services,
  email: string,
  code: string,
): Promise<void> {
  try {
    await mailer.send({
      to: email,
      subject: "Your Copita code",
      text: `Your Copita code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this message.`,
    });
  } catch {
    throw new Refusal(
      503,
      "mail_failed",
      "We couldn't send the e-mail. Check the address and try again.",
    );
  }
}

function hashesOf(
  { secret }: Services,
  email: string,
  code: string,
): CheckedCode {
  return {
    emailHash: keyedHash(secret, email),
    codeHash: keyedHash(secret, `${email} ${code}`),
  };
}

function wrongCode(): Refusal {
  return new Refusal(
    401,
    "wrong_code",
    "That code is not right. Check the newest e-mail from Copita.",
  );
}
