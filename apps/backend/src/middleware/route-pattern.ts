import type { Context } from "hono";
import { matchedRoutes } from "hono/route";

/** Such as `/spirits/:id`. An address that only middleware matches has none. */
export function routePatternOf(c: Context): string | undefined {
  return matchedRoutes(c).find(({ method }) => method !== "ALL")?.path;
}
