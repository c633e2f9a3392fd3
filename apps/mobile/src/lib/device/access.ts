/** "askable" includes a refusal that the system will still ask about again. */
export type Access = "granted" | "askable" | "denied";

export function toAccess(permission: {
  granted: boolean;
  canAskAgain: boolean;
}): Access {
  if (permission.granted) return "granted";
  return permission.canAskAgain ? "askable" : "denied";
}
