import { once } from "node:events";
import { createServer, request } from "node:http";
import { buffer } from "node:stream/consumers";
import type { TestServer } from "./server";

/** What happens to one request. A function runs after the server has answered and before the phone hears it. */
type Fate = "arrives" | "dropped" | "replyLost" | "hangs" | (() => unknown);

/** Stands between a phone and the test server. Requests meet `fates` in turn, and then `usualFate`. */
export function setUpUnreliableNetwork(server: TestServer) {
  const forwarded: Promise<unknown>[] = [];
  const network = {
    url: "",
    fates: [] as Fate[],
    usualFate: "arrives" as Fate,
    /** Resolves once the server has answered all that reached it. */
    idle: () => Promise.allSettled(forwarded.splice(0)),
  };

  async function forward({ url, method, headers }, body: Buffer) {
    const sent = request(server.url + url, { method, headers }).end(body);
    const [reply] = await once(sent, "response");
    return { reply, body: await buffer(reply) };
  }

  async function relay(incoming, outgoing) {
    const fate = network.fates.shift() ?? network.usualFate;
    if (fate === "hangs") return;
    if (fate === "dropped") return outgoing.destroy();

    const answered = buffer(incoming).then((body) => forward(incoming, body));
    forwarded.push(answered);
    const { reply, body } = await answered;
    if (fate === "replyLost") return outgoing.destroy();
    if (fate !== "arrives") await fate();
    outgoing.writeHead(reply.statusCode, reply.headers).end(body);
  }

  let proxy;
  beforeEach(async () => {
    proxy = createServer((incoming, outgoing) =>
      relay(incoming, outgoing).catch(() => outgoing.destroy()),
    );
    await once(proxy.listen(0, "127.0.0.1"), "listening");
    network.url = `http://127.0.0.1:${proxy.address().port}`;
    network.fates = [];
    network.usualFate = "arrives";
  });
  afterEach(() => proxy.close().closeAllConnections());

  return network;
}
