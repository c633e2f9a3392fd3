import type { SMTPServerOptions } from "smtp-server";
import { expect, onTestFinished } from "vitest";
import { createSmtpMailer } from "@/gateways/mailer";
import { createLoopbackCertificate } from "../../../../../dev/stand-ins/server/certificate";
import { startMailServer } from "../../../../../dev/stand-ins/server/mail-server";
import { atOnce } from "../support/client";
import { captureLog } from "../support/log";
import { test } from "../support/test";

const MAIL = {
  to: "taster@example.com",
  subject: "Hello",
  text: "Your code is 123456.",
};
const certificate = await createLoopbackCertificate();

async function connectMailer(
  serverOptions: SMTPServerOptions = {},
  mailerOptions = {},
) {
  const server = await startMailServer({ ...certificate, ...serverOptions });
  onTestFinished(server.close);
  const log = captureLog();
  const mailer = createSmtpMailer({
    url: server.url,
    from: "Copita <codes@example.com>",
    ca: certificate.cert,
    logger: log.logger,
    ...mailerOptions,
  });
  return { mailer, log, deliveries: server.deliveries };
}

test("mail is delivered over TLS", async () => {
  const { mailer, deliveries } = await connectMailer();

  await mailer.send(MAIL);

  expect(deliveries).toEqual([
    {
      to: [MAIL.to],
      isEncrypted: true,
      headers: expect.stringContaining("From: Copita <codes@example.com>"),
      text: expect.stringContaining(MAIL.text),
    },
  ]);
});

test("a mail server without TLS is sent nothing", async () => {
  const { mailer, deliveries } = await connectMailer({
    disabledCommands: ["STARTTLS"],
  });

  await expect(mailer.send(MAIL)).rejects.toThrow("STARTTLS");
  expect(deliveries).toEqual([]);
});

test("a mail server with an unknown certificate is refused", async () => {
  const { mailer } = await connectMailer(await createLoopbackCertificate());

  await expect(mailer.send(MAIL)).rejects.toThrow("certificate");
});

test("a refusal is logged without the recipient", async () => {
  const { mailer, log } = await connectMailer({
    onRcptTo: ({ address }, _, done) =>
      done(new Error(`No such user: ${address}`)),
  });

  await expect(mailer.send(MAIL)).rejects.toThrow();

  expect(log.entries()).toMatchObject([
    { msg: "Mail failed", responseCode: 550 },
  ]);
  expect(log.text()).not.toContain(MAIL.to);
});

test("a mail server that hangs gives a message, not a wait without end", async ({
  startApi,
}) => {
  const { mailer } = await connectMailer(
    { onData: () => {} },
    { timeLimitMs: 300 },
  );
  const api = await startApi({ mailer });

  expect(
    await api.stranger.post("/auth/code", { email: MAIL.to }),
  ).toMatchObject({
    status: 503,
    body: { reason: "mail_failed" },
  });
});

test("other requests are answered while the mail server hangs", async ({
  startApi,
}) => {
  const waiting: (() => void)[] = [];
  const { mailer } = await connectMailer(
    { onConnect: (_, greet) => waiting.push(greet) },
    { timeLimitMs: 60_000 },
  );
  const api = await startApi({ mailer });
  const member = await api.member();
  const signIns = atOnce(20, (index) =>
    api.stranger.post("/auth/code", { email: `${index}@example.com` }),
  );
  await expect.poll(() => waiting.length, { timeout: 30_000 }).toBe(20);

  expect((await member.get("/me")).status).toBe(200);

  for (const greet of waiting) greet();
  await signIns;
});
