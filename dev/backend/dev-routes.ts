import { type Context, Hono } from "hono";
import { cors } from "hono/cors";
import type { Api } from "@/http-server";
import type { RequestContext } from "@/middleware/context";
import type { Mailbox } from "../stand-ins/server/mailbox";

const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];

/** The preview comes from this computer, on another port. Other sites must not read the mailbox. */
function previewOrigin(origin: string, c: Context): string | null {
  const ownHosts = [new URL(c.req.url).hostname, ...LOOPBACK_HOSTS];
  return ownHosts.includes(URL.parse(origin)?.hostname ?? "") ? origin : null;
}

const allowPreview = cors({
  origin: previewOrigin,
  exposeHeaders: ["Retry-After"],
  maxAge: 600,
});

/** The API, plus `GET /dev/mailbox?to=` and the CORS headers that the browser preview needs. */
export function withDevRoutes(api: Api, mailbox: Mailbox): Api {
  return new Hono<RequestContext>()
    .use((c, next) => (c.req.header("origin") ? allowPreview(c, next) : next()))
    .get("/dev/mailbox", (c) =>
      c.json({ items: mailbox.sentTo(c.req.query("to") ?? "") }),
    )
    .all("*", (c) => api.fetch(c.req.raw, c.env));
}
