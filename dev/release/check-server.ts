import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { Agent } from "node:https";
import { tmpdir } from "node:os";
import { join } from "node:path";
import axios, { type AxiosInstance } from "axios";
import { connect } from "@/schema/connection";
import { createScratchDatabase } from "../backend/databases";
import { createLoopbackCertificate } from "../stand-ins/server/certificate";
import { drawLabel } from "../stand-ins/server/drawn-label";
import { startMailServer } from "../stand-ins/server/mail-server";
import { signInCodeIn } from "../stand-ins/server/mailbox";
import { buildRelease } from "./build-release";
import { LOOPBACK_SETTINGS, startProductionServer } from "./server-process";

// Builds the server outside the checkout, and uses it as an operator and a first member would.
const EMAIL = "taster@example.com";

const directory = await mkdtemp(join(tmpdir(), "copita-release-"));
const database = await createScratchDatabase();
const certificate = await createLoopbackCertificate();
const mailServer = await startMailServer(certificate);
const settings = {
  ...LOOPBACK_SETTINGS,
  DATABASE_URL: database.url,
  SMTP_URL: mailServer.url,
  SMTP_CA_FILE: "cert.pem",
  TLS_CERT_FILE: "cert.pem",
  TLS_KEY_FILE: "key.pem",
};

try {
  await writeFile(join(directory, "cert.pem"), certificate.cert);
  await writeFile(join(directory, "key.pem"), certificate.key);
  await check("builds without dev/", () => buildRelease(directory));
  await checkRunningServer();
} finally {
  await mailServer.close();
  await database.drop();
  await rm(directory, { recursive: true });
}

async function check(claim: string, proof: () => Promise<void>): Promise<void> {
  await proof();
  console.log(`The release ${claim}.`);
}

async function checkRunningServer(): Promise<void> {
  const server = await startProductionServer(["apps/backend/dist/index.js"], {
    cwd: directory,
    env: settings,
  });
  const api = axios.create({
    baseURL: `https://127.0.0.1:${server.port}`,
    httpsAgent: new Agent({ ca: certificate.cert }),
    proxy: false,
  });
  try {
    await check("has no account", hasNoAccount);
    await check("has no /dev route", () =>
      assert.rejects(api.get("/dev/mailbox"), { status: 404 }),
    );
    await check("signs a member up over TLS", () => signsUp(api));
    await check("recognises a label", () => recognisesLabel(api));
    await check("reads a spreadsheet", () => readsSpreadsheet(api));
    await check("appoints a moderator", () => appointsModerator(api));
    await check("stops cleanly", async () =>
      assert.equal(await server.stop(), 0),
    );
  } finally {
    await server.stop();
  }
}

async function hasNoAccount(): Promise<void> {
  const { db, close } = connect(database.url);
  assert.deepEqual(
    await db.selectFrom("users").select("email").execute().finally(close),
    [],
  );
}

async function signsUp(api: AxiosInstance): Promise<void> {
  await api.post("/auth/code", { email: EMAIL });
  const { data } = await api.post("/auth/verify", {
    email: EMAIL,
    code: signInCodeIn(
      mailServer.deliveries.find(({ isEncrypted }) => isEncrypted),
    ),
    displayName: "Taster",
    birthDate: "1990-04-23",
    country: "GB",
  });
  api.defaults.headers.common.Authorization = `Bearer ${data.token}`;
}

async function recognisesLabel(api: AxiosInstance): Promise<void> {
  const label = await drawLabel(
    "LAPHROAIG",
    "ISLAY SINGLE MALT",
    "AGED 10 YEARS",
  );
  const form = new FormData();
  form.set("photo", new File([label], "label.jpg"));
  const upload = await api.post("/media", form);
  const { data } = await api.post("/scan/label", { photoUrl: upload.data.url });
  assert.match(data.candidates[0].spirit.name, /^Laphroaig 10/);
}

async function readsSpreadsheet(api: AxiosInstance): Promise<void> {
  const form = new FormData();
  form.set("file", new File(["Name\nGlen Test"], "bottles.csv"));
  const { data } = await api.post("/cellar/import/preview", form);
  assert.equal(data.rows[0].name, "Glen Test");
}

async function appointsModerator(api: AxiosInstance): Promise<void> {
  execFileSync(
    process.execPath,
    ["apps/backend/dist/appoint-moderator.js", EMAIL],
    { cwd: directory, env: settings },
  );
  assert.equal((await api.get("/me")).data.role, "moderator");
}
