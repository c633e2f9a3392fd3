// SQLSTATE: lost connection (08), deadlock (40), out of resources (53), shutting down (57).
const PASSING_FAULT_CODE =
  /^(08|40|53|57)|^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;

// pg gives its own connection errors no code, and a stale statement shares its code with lasting faults.
const PASSING_FAULT_MESSAGE =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect|^cached plan must not change/;

/** Whether the same request may well succeed if it is sent again. */
export function isDatabaseOutage(error: Error): boolean {
  const code = "code" in error ? String(error.code) : "";
  return (
    PASSING_FAULT_CODE.test(code) || PASSING_FAULT_MESSAGE.test(error.message)
  );
}
