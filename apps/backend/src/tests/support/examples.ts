import { randomUUID } from "node:crypto";
import { basename } from "node:path";
import { addDays } from "date-fns/addDays";
import { signInCodeIn } from "../../../../../dev/stand-ins/server/mailbox";
import { addCode } from "../fixtures/codes";
import { addImport } from "../fixtures/imports";
import { addReview } from "../fixtures/reviews";
import { addSpirit } from "../fixtures/spirits";
import { addRecords, KNOWN_BARCODE } from "./member-records";
import type { JsonSchema, Operation } from "./operations";
import { blankImage } from "./photos";
import type { TestApi, TestMember } from "./test-api";

/**
 * Gives `owner` records, and returns what makes a valid request about them for any route.
 * A new route needs a line here only for a value that its schema does not reveal.
 */
export async function examplesAbout(api: TestApi, owner: TestMember) {
  const records = await addRecords(api, owner);
  const { friend, spiritId, bottle, photoUrl } = records;
  const friendsReview = await addReview(api.services, {
    userId: friend.id,
    spiritId,
  });
  const { id: codeId, code } = await addCode(api.services);
  const email = "newcomer@example.com";
  await api.stranger.post("/auth/code", { email });

  // By the word that stands before the parameter.
  const inPaths = {
    blocks: friend.id,
    cellar: bottle.id,
    codes: codeId,
    gifts: records.giftReceived.id,
    imports: (await addImport(api.services, { userId: owner.id })).id,
    media: basename(photoUrl),
    members: owner.id,
    pours: records.pour.id,
    recipients: friend.id,
    reviews: friendsReview.id,
    scans: records.scanId,
    spirits: spiritId,
    suggestions: records.suggestion.id,
  };
  const byName = {
    barcode: KNOWN_BARCODE,
    barcodes: [KNOWN_BARCODE],
    bottleMl: 700,
    cellarItemId: bottle.id,
    code,
    country: "GB",
    cursor: undefined,
    deleteReviews: true,
    email,
    imageUrl: photoUrl,
    ingredient: "lemon juice",
    lat: 55.63,
    lng: -6.15,
    maxAge: 30,
    photo: new File([await blankImage().jpeg().toBuffer()], "photo.jpg"),
    photoUrl,
    sourceCellarItemId: bottle.id,
    spiritId,
    style: "single malt",
    survivorId: (await addSpirit(api, { name: "Other Test" })).id,
    toUserId: friend.id,
  };
  const byRoute = {
    "PATCH /cellar/{id}": { state: "open" },
    "POST /auth/verify": { code: signInCodeIn(api.mailbox.sentTo(email)[0]) },
    "POST /cellar/import": { remainingMl: 700 },
    "POST /cellar/import/preview": {
      file: new File(["Name\nGlen Test"], "bottles.csv"),
      roles: "name",
    },
    "POST /gifts/{id}/cancel": { id: records.giftSent.id },
    "POST /members/{id}/reports": { id: friend.id },
    "POST /moderation/codes": { code: "FAIR", kind: "tradeshow" },
  };

  return ({ name, path, input }: Operation) => {
    const parameters = [...path.matchAll(/([\w-]+)\/{(\w+)}/g)].map(
      ([, word, parameter]) => [parameter, inPaths[word]],
    );
    return exampleOf(input, {
      ...byName,
      ...Object.fromEntries(parameters),
      ...byRoute[name],
    });
  };
}

function exampleOf(schema: JsonSchema, known: object) {
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  if (choice) return exampleOf(choice, known);
  if (schema.enum) return schema.enum[0];
  if (schema.items) return [exampleOf(schema.items, known)];
  if (!schema.properties) return plainValueOf(schema);

  return Object.fromEntries(
    Object.entries(schema.properties).map(([name, property]) => [
      name,
      name in known ? known[name] : exampleOf(property, known),
    ]),
  );
}

function plainValueOf({ type, format, minimum = 1 }: JsonSchema) {
  const values = {
    boolean: true,
    date: "1990-04-23",
    "date-time": addDays(new Date(), 1).toISOString(),
    integer: Math.max(minimum, 1),
    number: Math.max(minimum, 1),
    string: "Glen Test",
    uuid: randomUUID(),
  };
  return values[format] ?? values[[type].flat()[0]];
}
