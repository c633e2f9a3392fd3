import { once } from "node:events";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { expect, onTestFinished, test } from "vitest";
import { downloadLists } from "../download/download-lists";
import { OFFERS } from "../download/offers";
import { BRITISH_COLUMBIA_CSV, michiganLine } from "./made-up-lists";

const FOOD_EXPORT = gzipSync(
  [
    "code\tproduct_name\tquantity\tbrands\tcategories_tags",
    "200000000011\tDry Gin\t70 cl\tTester\ten:beverages,en:distilled-beverages",
    "200000000028\tOat Bar\t40 g\tTester\ten:snacks",
  ].join("\n"),
);

/** Points every offer at a loopback server that answers /<folder>, and 404 for the rest. */
async function downloadFrom(
  repliesAt: (origin: string) => Record<string, string | Buffer>,
) {
  const server = createServer((request, response) => {
    const reply = repliesAt(origin)[request.url.slice(1)];
    response.writeHead(reply ? 200 : 404).end(reply);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const origin = `http://127.0.0.1:${server.address().port}`;
  const directory = await mkdtemp(join(tmpdir(), "copita-lists-"));
  onTestFinished(async () => {
    server.close();
    await rm(directory, { recursive: true });
  });

  const offers = OFFERS.map((offer) => ({
    ...offer,
    address: `${origin}/${offer.folder}`,
  }));
  const outcomes = {};
  for await (const outcome of downloadLists(
    offers,
    directory,
    new Date(2030, 2, 15),
  ))
    outcomes[outcome.folder] = outcome;
  return {
    outcomes,
    directory,
    read: (file: string) => readFile(join(directory, file), "utf8"),
  };
}

test("a list is saved under its publisher and month", async () => {
  const { read } = await downloadFrom(() => ({ michigan: michiganLine() }));

  expect(await read("michigan/2030-03.txt")).toBe(michiganLine());
});

test("a failing publisher does not stop the rest", async () => {
  const { outcomes } = await downloadFrom(() => ({
    "open-food-facts": FOOD_EXPORT,
  }));

  expect(outcomes).toMatchObject({
    michigan: { failure: expect.stringContaining("answered 404") },
    "open-food-facts": { rows: 1 },
  });
});

test("a reply that is not a list is not saved", async () => {
  const { directory } = await downloadFrom(() => ({
    oregon: "<html>Down for maintenance</html>",
  }));

  expect(await readdir(directory)).toEqual([]);
});

test("British Columbia's newest file is found through its data catalogue", async () => {
  const { read } = await downloadFrom((origin) => ({
    "british-columbia": JSON.stringify({
      result: {
        resources: [
          { url: `${origin}/old.csv`, created: "2029-01-01" },
          { url: `${origin}/new.csv`, created: "2030-01-01" },
        ],
      },
    }),
    "new.csv": BRITISH_COLUMBIA_CSV,
  }));

  expect(await read("british-columbia/2030-03.csv")).toBe(BRITISH_COLUMBIA_CSV);
});

test("only the spirits of Open Food Facts are kept", async () => {
  const { read } = await downloadFrom(() => ({
    "open-food-facts": FOOD_EXPORT,
  }));

  expect(await read("open-food-facts/2030-03.csv")).toBe(
    "code,product_name,brands,quantity\r\n200000000011,Dry Gin,Tester,70 cl",
  );
});

test("an export that breaks off is not saved", async () => {
  const { directory } = await downloadFrom(() => ({
    "open-food-facts": FOOD_EXPORT.subarray(0, -12),
  }));

  expect(await readdir(directory)).toEqual([]);
});
