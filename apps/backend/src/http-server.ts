import { once } from "node:events";
import * as http from "node:http";
import * as https from "node:https";
import { serve } from "@hono/node-server";
import { WebSocketServer } from "ws";
import type { Router } from "@/routes/router";

// Longer than proxies keep an idle connection, so that they never send on one that we are closing.
const KEEP_ALIVE_MS = 125_000;
// Longer than the slowest request, a label scan, may take.
const CLOSING_TIME_LIMIT_MS = 25_000;
const IDLE_SWEEP_MS = 50;

export type Api = Pick<Router, "fetch">;

interface HttpServer {
  port: number;
  /** Takes no new requests, and waits for those in flight. */
  close(): Promise<void>;
}

export interface Address {
  /** 0 takes any free port. */
  port: number;
  hostname?: string;
  tls?: { cert: string; key: string };
}

export function listen(
  api: Api,
  { tls, ...address }: Address,
): Promise<HttpServer> {
  // Phones only listen on their socket, so nothing large has reason to arrive on it.
  const sockets = new WebSocketServer({ noServer: true, maxPayload: 1024 });
  const options = { keepAliveTimeout: KEEP_ALIVE_MS };
  const transport = tls
    ? {
        createServer: https.createServer,
        serverOptions: { ...options, ...tls },
      }
    : { createServer: http.createServer, serverOptions: options };

  return new Promise((resolve, reject) => {
    const server = serve(
      {
        ...address,
        ...transport,
        fetch: api.fetch,
        websocket: { server: sockets },
      },
      ({ port }) => resolve({ port, close: () => close(server, sockets) }),
    ) as http.Server;
    server.once("error", reject);
  });
}

async function close(
  server: http.Server,
  sockets: WebSocketServer,
): Promise<void> {
  for (const socket of sockets.clients) socket.terminate();

  // A kept-alive connection would hold the server open, whether it stays busy or falls idle.
  server.prependListener("request", (_, reply) =>
    reply.setHeader("Connection", "close"),
  );
  const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
  const deadline = setTimeout(
    () => server.closeAllConnections(),
    CLOSING_TIME_LIMIT_MS,
  );

  await once(server.close(), "close");
  clearInterval(sweep);
  clearTimeout(deadline);
}
