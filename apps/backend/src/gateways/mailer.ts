import { createTransport } from "nodemailer";
import type { Logger } from "pino";

const TIME_LIMIT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects if the mail server refuses the message or does not answer in time. */
  send(mail: Mail): Promise<void>;
}

interface SmtpOptions {
  url: string;
  from: string;
  /** The authority to trust, for a mail server whose certificate is not publicly signed. */
  ca?: string;
  logger: Logger;
  timeLimitMs?: number;
}

export function createSmtpMailer({
  url,
  from,
  ca,
  logger,
  timeLimitMs = TIME_LIMIT_MS,
}: SmtpOptions): Mailer {
  const transport = createTransport({ url, requireTLS: true, tls: { ca } });
  return {
    async send(mail) {
      const signal = AbortSignal.timeout(timeLimitMs);
      await transport.sendMail({ ...mail, from, signal }).catch((error) => {
        // Not the message, in which a mail server may repeat the recipient's address.
        const { code, command, responseCode } = error;
        logger.error(
          { code, command, responseCode, timedOut: signal.aborted },
          "Mail failed",
        );
        throw error;
      });
    },
  };
}
