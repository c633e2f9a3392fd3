import { getConnInfo } from "@hono/node-server/conninfo";
import type { MiddlewareHandler } from "hono";
import type { RequestContext } from "./context";

export const noteNetworkAddress: MiddlewareHandler<RequestContext> = (
  c,
  next,
) => {
  c.set("networkAddress", getConnInfo(c).remote.address ?? "unknown");
  return next();
};
