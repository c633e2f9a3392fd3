import { getConnInfo } from "@hono/node-server/conninfo";
import type { MiddlewareHandler } from "hono";
import type { RequestContext } from "./context";

/** Each proxy appends the address that it saw. Whatever stands before our own proxies' entries, the caller made up. */
export function noteNetworkAddress(
  proxyCount: number,
): MiddlewareHandler<RequestContext> {
  return (c, next) => {
    const peer = getConnInfo(c).remote.address ?? "unknown";
    const forwarded = c.req.header("x-forwarded-for")?.split(",") ?? [];
    const caller = forwarded[forwarded.length - proxyCount] ?? peer;
    c.set("networkAddress", caller.trim());
    return next();
  };
}
