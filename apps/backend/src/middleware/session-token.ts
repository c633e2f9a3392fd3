import type { Context } from "hono";

/** The standard WebSocket cannot set a header, so it offers "bearer" and the token as its protocols. */
export function sessionTokenOf({ req }: Context): string | undefined {
  return (
    req.header("authorization")?.match(/^Bearer (\S+)$/i)?.[1] ??
    req.header("sec-websocket-protocol")?.match(/^bearer, ?(\S+)$/)?.[1]
  );
}
