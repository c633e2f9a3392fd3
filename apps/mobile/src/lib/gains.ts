import type { User } from "@copita/validators/user";

type Standing = Pick<User, "lxr" | "level" | "badges">;

/** "+30 LXR · Level 2 · New badge: First Review", or null if nothing was gained. */
export function describeGains(
  before: Standing,
  after: Standing,
): string | null {
  const gains = [];
  if (after.lxr > before.lxr) gains.push(`+${after.lxr - before.lxr} LXR`);
  if (after.level > before.level) gains.push(`Level ${after.level}`);

  for (const { code, title } of after.badges) {
    if (!before.badges.some((badge) => badge.code === code))
      gains.push(`New badge: ${title}`);
  }
  return gains.join(" · ") || null;
}
