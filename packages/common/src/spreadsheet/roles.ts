import type { ColumnRole } from "@copita/validators/cellar-import";

/** Several columns can have one of these, and their cells are read together. */
export const SHARED_ROLES: ColumnRole[] = [
  "expression",
  "status",
  "shelf",
  "note",
  "ignored",
];

/** Gives a column a role, and takes it from any other that cannot share it. */
export function withRole(
  roles: ColumnRole[],
  place: number,
  role: ColumnRole,
): ColumnRole[] {
  return roles.map((present, index) => {
    if (index === place) return role;
    return present === role && !SHARED_ROLES.includes(role)
      ? "ignored"
      : present;
  });
}
