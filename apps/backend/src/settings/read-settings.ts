import { config } from "dotenv";
import type { z } from "zod";

/** Checks the environment, with `.env` filling its gaps. A wrong setting is named and ends the process. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  config({ quiet: true });
  const filledIn = Object.entries(process.env).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(filledIn));
  if (result.success) return result.data;

  console.error("Copita cannot start with these settings (see .env.example):");
  for (const { path, message } of result.error.issues) {
    console.error(`  ${path.join(".")}: ${message}`);
  }
  process.exit(1);
}
