export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects if the mail server refuses the message or does not answer in time. */
  send(mail: Mail): Promise<void>;
}
