export const SURE_CONFIDENCE = 0.8;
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
