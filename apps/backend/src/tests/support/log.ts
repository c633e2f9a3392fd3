import { pino } from "pino";

/** A logger that keeps its lines. */
export function captureLog() {
  const lines: string[] = [];
  return {
    logger: pino(
      { base: null, timestamp: false },
      { write: (line) => lines.push(line) },
    ),
    entries: () => lines.map((line) => JSON.parse(line)),
    text: () => lines.join(""),
  };
}
