import type { Generated } from "kysely";
import type { InstantDefaultingToNow } from "./columns";

export interface ModerationTables {
  blocks: {
    userId: string;
    blockedId: string;
    createdAt: InstantDefaultingToNow;
  };
  decisions: {
    id: Generated<string>;
    moderatorId: string | null;
    action: string;
    subject: string;
    createdAt: InstantDefaultingToNow;
  };
}
