export const SURE_CONFIDENCE = 0.8;
/** The most that a guess can have, so that it is never taken without asking. */
export const MAX_UNSURE_CONFIDENCE = SURE_CONFIDENCE - 0.01;
export const MAX_CANDIDATES = 5;

/** The candidate whose page opens without asking: the only one that we are sure of. */
export function sureCandidate<Candidate extends { confidence: number }>(
  candidates: Candidate[],
): Candidate | undefined {
  const sure = candidates.filter(
    ({ confidence }) => confidence >= SURE_CONFIDENCE,
  );
  return sure.length === 1 ? sure[0] : undefined;
}
