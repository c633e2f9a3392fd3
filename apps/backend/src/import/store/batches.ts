// PostgreSQL takes at most 65,535 values in one statement.
const BATCH_ROWS = 2000;

export async function inBatches<Row>(
  rows: Row[],
  write: (batch: Row[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    await write(rows.slice(start, start + BATCH_ROWS));
  }
}
