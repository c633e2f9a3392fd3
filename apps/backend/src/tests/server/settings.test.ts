import { expect, test } from "vitest";
import { serverSettingsSchema } from "@/settings/server-settings";

const SOME_FILE = import.meta.filename;
const BEHIND_A_PROXY = {
  DATABASE_URL: "postgres://copita@db.example.com/copita",
  SECRET: "x".repeat(32),
  OPERATOR_NAME: "Example Ltd",
  OPERATOR_EMAIL: "contact@example.com",
  SMTP_URL: "smtp://mail.example.com:587",
  MAIL_FROM: "Copita <codes@example.com>",
  PROXY_COUNT: "1",
};

function wrongSettings(changes: object) {
  const { error } = serverSettingsSchema.safeParse({
    ...BEHIND_A_PROXY,
    ...changes,
  });
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

test("a server behind a proxy needs no certificate", () => {
  expect(wrongSettings({})).toEqual([]);
});

test("a server with a certificate needs no proxy", () => {
  expect(
    wrongSettings({
      PROXY_COUNT: undefined,
      TLS_CERT_FILE: SOME_FILE,
      TLS_KEY_FILE: SOME_FILE,
    }),
  ).toEqual([]);
});

test("a server with neither refuses to start", () => {
  expect(wrongSettings({ PROXY_COUNT: undefined })).toEqual(["TLS_CERT_FILE"]);
});

test("a certificate needs its key", () => {
  expect(wrongSettings({ TLS_CERT_FILE: SOME_FILE })).toEqual(["TLS_KEY_FILE"]);
});

test.for([
  ["DATABASE_URL", undefined],
  ["DATABASE_URL", "mysql://db.example.com/copita"],
  ["SECRET", "too short"],
  ["SMTP_URL", "mail.example.com:587"],
  ["SMTP_CA_FILE", "no-such-file.pem"],
  ["PORT", "eighty"],
] as const)("%s cannot be %s", ([name, value]) => {
  expect(wrongSettings({ [name]: value })).toEqual([name]);
});
