import { useEffect, useState } from "react";

const PAUSE_IN_TYPING_MS = 150;

/** `value`, once it has stopped changing for a moment. */
export function useDebounced<Value>(
  value: Value,
  delayMs = PAUSE_IN_TYPING_MS,
): Value {
  const [settled, setSettled] = useState(value);

  useEffect(() => {
    if (value === settled) return;
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, settled, delayMs]);

  return settled;
}
