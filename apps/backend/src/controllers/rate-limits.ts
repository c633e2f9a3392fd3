import { countOf } from "@copita/common/wording";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { Refusal } from "@/errors";
import type { Services } from "@/services";
import { keyedHash } from "./hashes";

export interface RateLimit {
  name: string;
  tries: number;
  perMinutes: number;
}

/** Counts one try by `subject`, on every instance at once, and refuses it if none is left. */
export async function countTry(
  services: Services,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await limiterFor(services, limit).consume(
      keyedHash(services.secret, subject),
    );
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const seconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    const wait = countOf(Math.ceil(seconds / 60), "minute");
    throw new Refusal(
      429,
      "too_many_tries",
      `Too many tries. Wait ${wait} and try again.`,
      seconds,
    );
  }
}

/** Takes back a try that turned out to be right. */
export async function forgiveTry(
  services: Services,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await limiterFor(services, limit).reward(keyedHash(services.secret, subject));
}

function limiterFor(
  { pool }: Services,
  { name, tries, perMinutes }: RateLimit,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: "rateLimits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: tries,
    duration: perMinutes * 60,
  });
}
