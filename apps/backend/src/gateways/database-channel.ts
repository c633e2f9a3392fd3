import pg from "pg";

const RETRY_MS = 1000;
// The connection only waits, so nothing but a probe would show that its other end has gone.
const FIRST_PROBE_MS = 30_000;

interface ChannelHandlers {
  onPayload(payload: string): void;
  /** The connection was lost and is back. What was sent in between never arrives. */
  onResumed(): void;
}

/** Keeps a LISTEN open on a connection of its own. Resolves with the function that ends it. */
export async function listenToChannel(
  pool: pg.Pool,
  channel: string,
  { onPayload, onResumed }: ChannelHandlers,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;

  async function open(): Promise<void> {
    client = new pg.Client({
      ...pool.options,
      keepAliveInitialDelayMillis: FIRST_PROBE_MS,
    });
    client.on("notification", ({ payload = "" }) => onPayload(payload));
    // "end" follows each error, and an unheard error would end the process.
    client.on("error", () => {});
    client.on("end", reopenSoon);
    await client.connect();
    await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
  }

  function reopenSoon(): void {
    retry = setTimeout(
      () => open().then(onResumed, () => client.end()),
      RETRY_MS,
    );
  }

  await open();
  return () => {
    clearTimeout(retry);
    return client.off("end", reopenSoon).end();
  };
}
