export type Access = "granted" | "askable" | "denied";

/** "askable" includes a refusal that the system will still ask about again. */
export function toAccess(permission: {
  granted: boolean;
  canAskAgain: boolean;
}): Access {
  if (permission.granted) return "granted";
  return permission.canAskAgain ? "askable" : "denied";
}
