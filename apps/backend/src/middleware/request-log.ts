import { randomUUID } from "node:crypto";
import type { MiddlewareHandler } from "hono";
import type { Logger } from "pino";
import type { RequestContext } from "./context";
import { routePatternOf } from "./route-pattern";

export function logRequests(logger: Logger): MiddlewareHandler<RequestContext> {
  return async (c, next) => {
    const startedAt = performance.now();
    const requestId = randomUUID();
    c.set("requestId", requestId);
    c.env.outgoing?.setHeader("X-Request-Id", requestId);

    await next();

    // The pattern and not the address, whose query can hold a position or a name.
    logger.info({
      requestId,
      method: c.req.method,
      route: routePatternOf(c),
      status: c.res.status,
      ms: Math.round(performance.now() - startedAt),
    });
  };
}
