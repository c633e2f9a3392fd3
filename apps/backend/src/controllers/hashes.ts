import { createHmac } from "node:crypto";

/** A hash that cannot be reversed by trying every code or address, unless the secret leaks too. */
export function keyedHash(secret: string, value: string): string {
  return createHmac("sha256", secret).update(value).digest("base64url");
}
