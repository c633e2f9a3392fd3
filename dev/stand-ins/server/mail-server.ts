import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

interface Delivery {
  to: string[];
  isEncrypted: boolean;
  headers: string;
  text: string;
}

export interface MailServer {
  url: string;
  deliveries: Delivery[];
  close(): Promise<void>;
}

/** A real SMTP server on a loopback port, which keeps what it is sent. */
export async function startMailServer(
  options: SMTPServerOptions,
): Promise<MailServer> {
  const deliveries: Delivery[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope, secure }, done) {
      const [headers = "", ...paragraphs] = (await text(stream)).split(
        "\r\n\r\n",
      );
      const to = envelope.rcptTo.map(({ address }) => address);
      deliveries.push({
        to,
        isEncrypted: secure,
        headers,
        text: paragraphs.join("\n\n"),
      });
      done();
    },
    ...options,
  });
  // A client that hangs up is reported as an error, and unheard that ends the process.
  server.on("error", () => {});

  const socket = server.listen(0, "127.0.0.1");
  await once(socket, "listening");
  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    deliveries,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
