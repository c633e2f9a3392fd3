import type { Caller } from "@/controllers/sessions.controller";

export interface RequestContext {
  Variables: {
    /** The signed-in member. Public routes have none. */
    caller: Caller;
    networkAddress: string;
  };
}
