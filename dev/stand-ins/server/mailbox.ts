import type { Mail, Mailer } from "@/gateways/mailer";

export interface Mailbox extends Mailer {
  /** Newest first. */
  sentTo(address: string): Mail[];
}

export function createMailbox(onMail?: (mail: Mail) => void): Mailbox {
  const mails: Mail[] = [];
  return {
    async send(mail) {
      mails.unshift(mail);
      onMail?.(mail);
    },
    sentTo: (address) =>
      mails.filter(({ to }) => to === address.trim().toLowerCase()),
  };
}

export function signInCodeIn(mail: Pick<Mail, "text"> | undefined): string {
  const code = mail?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error("No sign-in code was mailed");
  return code;
}
