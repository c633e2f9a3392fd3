type RefusalStatus =
  400 | 401 | 403 | 404 | 409 | 410 | 413 | 415 | 422 | 429 | 503;

/** A request that we turn down: a status, a stable word for programs and a sentence for the member. */
export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly reason: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function notFound(thing: string): Refusal {
  return new Refusal(404, "not_found", `We can't find that ${thing}.`);
}
