import type { MiddlewareHandler } from "hono";
import type { RequestContext } from "./context";

// A route that sets one of these itself replaces it.
const SECURITY_HEADERS = new Map([
  ["Cache-Control", "no-store"],
  [
    "Content-Security-Policy",
    "default-src 'none'; style-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
  ],
  ["Referrer-Policy", "no-referrer"],
  ["Strict-Transport-Security", "max-age=31536000"],
  ["X-Content-Type-Options", "nosniff"],
]);

export const addSecurityHeaders: MiddlewareHandler<RequestContext> = (
  c,
  next,
) => {
  c.env.outgoing?.setHeaders(SECURITY_HEADERS);
  return next();
};
