import { serve } from "@hono/node-server";
import { promisify } from "node:util";
import { WebSocketServer } from "ws";
import type { Router } from "@/routes/router";

export interface HttpServer {
  port: number;
  close(): Promise<void>;
}

export type Api = Pick<Router, "fetch">;

export interface Address {
  /** 0 takes any free port. */
  port: number;
  hostname?: string;
}

export function listen(api: Api, address: Address): Promise<HttpServer> {
  // Phones only listen on their socket, so nothing large has reason to arrive on it.
  const sockets = new WebSocketServer({ noServer: true, maxPayload: 1024 });

  return new Promise((resolve, reject) => {
    const server = serve(
      { ...address, fetch: api.fetch, websocket: { server: sockets } },
      ({ port }) =>
        resolve({
          port,
          async close() {
            for (const socket of sockets.clients) socket.terminate();
            await promisify(server.close.bind(server))();
          },
        }),
    );
    server.once("error", reject);
  });
}
