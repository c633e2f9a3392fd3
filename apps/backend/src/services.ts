import type pg from "pg";
import type { Logger } from "pino";
import type { Mailer } from "@/gateways/mailer";
import type { MediaStore } from "@/gateways/media-store";
import type { PushHub } from "@/gateways/push";
import type { CatalogMatcher } from "@/recognition/catalog-matcher";
import type { Recognizer } from "@/recognition/recognizer";
import type { Db } from "@/schema/tables";

/** Who runs this server, as the terms and the privacy page name them. */
export interface Operator {
  name: string;
  email: string;
}

/** Everything that the API needs from outside. An entry point decides which ones are real. */
export interface Services {
  db: Db;
  pool: pg.Pool;
  mailer: Mailer;
  mediaStore: MediaStore;
  push: PushHub;
  matcher: CatalogMatcher;
  recognizer: Recognizer;
  logger: Logger;
  /** Keys the hashes of values that are few enough to guess, such as sign-in codes. */
  secret: string;
  operator: Operator;
  /** How many of the operator's proxies a request passes on its way here. */
  proxyCount: number;
  now(): Date;
}
