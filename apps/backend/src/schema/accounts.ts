import type { Aroma } from "@copita/validators/aroma";
import type { Role } from "@copita/validators/user";
import type { Generated } from "kysely";
import type { Instant, InstantDefaultingToNow } from "./columns";

export interface AccountTables {
  drinkingAges: { country: string | null; age: number };
  users: {
    id: Generated<string>;
    email: string;
    displayName: string;
    tag: string;
    birthDate: string;
    country: string;
    role: Generated<Role>;
    taste: Generated<Aroma>;
    shareTaste: Generated<boolean>;
    lxr: Generated<number>;
    createdAt: InstantDefaultingToNow;
    suspendedAt: Instant | null;
    deletionRequestedAt: Instant | null;
  };
  signInCodes: { emailHash: string; codeHash: string; expiresAt: Instant };
  sessions: {
    tokenHash: string;
    userId: string;
    createdAt: InstantDefaultingToNow;
    expiresAt: Instant;
  };
  rateLimits: { key: string; points: number; expire: number | null };
  photos: {
    url: string;
    /** Null once the photo belongs to the catalog. */
    userId: string | null;
    originalName: string;
    createdAt: InstantDefaultingToNow;
  };
}
