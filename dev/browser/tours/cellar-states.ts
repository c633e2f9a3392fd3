import { randomUUID } from "node:crypto";
import { z } from "zod";
import { openEmptyCellar } from "../newcomer";
import type { Tour } from "../tour";

const firstFoundSchema = z
  .object({ items: z.tuple([z.object({ id: z.string() })], z.unknown()) })
  .transform(({ items }) => items[0].id);

/** The same member, calling the API from somewhere else. */
type OtherPhone = (
  method: string,
  path: string,
  data?: object,
) => Promise<unknown>;

export async function walk(tour: Tour): Promise<void> {
  const [otherPhone] = await Promise.all([
    otherPhoneOf(tour),
    openEmptyCellar(tour),
  ]);
  await walkEmpty(tour);

  const spiritId = firstFoundSchema.parse(
    await otherPhone("GET", "/spirits?q=Talisker"),
  );
  const toUserId = firstFoundSchema.parse(
    await otherPhone("GET", "/gifts/recipients?q=Isla"),
  );
  const [given, deleted] = [randomUUID(), randomUUID()];
  for (const id of [given, deleted])
    await otherPhone("POST", "/cellar", {
      id,
      spiritId,
      list: "collection",
      bottleMl: 700,
    });
  await otherPhone("POST", "/gifts", {
    toUserId,
    spiritId,
    sourceCellarItemId: given,
  });

  await tour.page.goto("/cellar");
  await walkReserved(tour);
  await otherPhone("DELETE", `/cellar/${deleted}`);
  await walkRefused(tour);
}

async function otherPhoneOf({ page, preview }: Tour): Promise<OtherPhone> {
  const request = await page.waitForRequest(
    (request) => "authorization" in request.headers(),
    { timeout: 0 },
  );
  const { authorization = "" } = request.headers();

  return async (method, path, data) => {
    const reply = await page.request.fetch(preview.apiUrl + path, {
      method,
      data,
      headers: { authorization },
      failOnStatusCode: true,
    });
    return reply.status() === 204 ? null : reply.json();
  };
}

async function walkEmpty({ tap, shoot }: Tour): Promise<void> {
  await shoot("cellar-empty");
  await tap("Open", "tab");
  await shoot("cellar-empty-open");
  await tap("Wishlist", "tab");
  await shoot("cellar-empty-wishlist");
}

async function walkReserved({ page, tap, shoot }: Tour): Promise<void> {
  await page.getByText("Reserved for a gift").waitFor();
  await shoot("cellar-reserved");
  await tap(/Reserved for a gift/);
  await shoot("bottle-reserved");
  await tap("Back");
}

async function walkRefused({ page, tap, shoot }: Tour): Promise<void> {
  await tap(/^Open bottle: /);
  await page.getByRole("button", { name: /^1 change.*saved/ }).waitFor();
  await shoot("cellar-refused");
  await tap(/^1 change.*saved/);
  await shoot("sync-refused");
  await tap(/^Dismiss: /);
  await shoot("sync-done");
}
