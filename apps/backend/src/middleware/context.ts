import type { ServerResponse } from "node:http";
import type { Caller } from "@/controllers/accounts/sessions.controller";

export interface RequestContext {
  Bindings: {
    /** Node's own reply, where a header costs far less than on Hono's. A WebSocket has none. */
    outgoing?: ServerResponse;
  };
  Variables: {
    /** The signed-in member. Public routes have none. */
    caller: Caller;
    networkAddress: string;
    requestId: string;
  };
}
