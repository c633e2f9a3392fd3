import { once } from "node:events";
import { readdir } from "node:fs/promises";
import { request } from "node:http";
import { basename } from "node:path";
import sharp from "sharp";
import { describe, expect } from "vitest";
import { addReview } from "../fixtures/reviews";
import { addSpirit } from "../fixtures/spirits";
import { type Client, formWith } from "../support/client";
import { blankImage, uploadPhoto } from "../support/photos";
import { test } from "../support/test";
import type { TestApi } from "../support/test-api";

function upload(member: Client, content: Buffer | string) {
  return member.post("/media", formWith("photo", "photo.jpg", content));
}

async function storedFormOfSidewaysPhoto(member: Client) {
  const photo = await blankImage(400, 300)
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "55/1 38/1 8/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { body } = await upload(member, photo);
  return sharp((await member.get(body.url)).body).metadata();
}

test("a sideways photo is stored upright", async ({ member }) => {
  expect(await storedFormOfSidewaysPhoto(member)).toMatchObject({
    width: 300,
    height: 400,
  });
});

test("a photo loses its metadata, position included", async ({ member }) => {
  expect((await storedFormOfSidewaysPhoto(member)).exif).toBeUndefined();
});

test("a file's own name is never used as a path", async ({ api, member }) => {
  const url = await uploadPhoto(member, "../../outside.jpg");

  expect(await readdir(api.mediaDirectory)).toEqual([basename(url)]);
});

test("an upload of 100 MB is refused before any of it is sent", async ({
  api,
  member,
}) => {
  const headers = {
    Authorization: `Bearer ${member.token}`,
    "Content-Type": "multipart/form-data; boundary=x",
    "Content-Length": 100_000_000,
  };
  const announced = request(`${api.url}/media`, { method: "POST", headers });
  announced.flushHeaders();

  const [reply] = await once(announced, "response");
  announced.destroy();

  expect(reply.statusCode).toBe(413);
});

test("a truncated JPEG is refused", async ({ member }) => {
  const whole = await blankImage(800, 600).jpeg().toBuffer();

  expect(
    (await upload(member, whole.subarray(0, whole.length / 2))).body.reason,
  ).toBe("unreadable_photo");
});

test("a PNG that is 40,000 pixels wide is refused", async ({ member }) => {
  expect(
    (await upload(member, await blankImage(40_000, 2).png().toBuffer())).body
      .reason,
  ).toBe("photo_too_large");
});

test.for([
  "",
  "not a photo",
  '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
])("the content %j is refused", async (content, { member }) => {
  expect((await upload(member, content)).body.reason).toBe("unreadable_photo");
});

test.for(["member", "moderator"] as const)(
  "a scan photo is hidden from another %s",
  async (role, { api, member }) => {
    const url = await uploadPhoto(member);
    const other = await api.member({ role });

    expect((await other.get(url)).status).toBe(404);
  },
);

test("a catalog image is shown to every member", async ({ api, member }) => {
  const imageUrl = await uploadPhoto(await api.member({ role: "moderator" }));
  await addSpirit(api, { imageUrl });

  expect((await member.get(imageUrl)).status).toBe(200);
});

describe("a review's photo is hidden", () => {
  async function addReviewWithPhoto(api: TestApi) {
    const author = await api.member();
    const photoUrl = await uploadPhoto(author);
    await addReview(api.services, { userId: author.id, photoUrl });
    return { author, photoUrl };
  }

  test("as soon as its author leaves", async ({ api, member }) => {
    const { author, photoUrl } = await addReviewWithPhoto(api);

    await author.delete("/me");

    expect((await member.get(photoUrl)).status).toBe(404);
  });

  test("from a member whom its author has blocked", async ({ api, member }) => {
    const { author, photoUrl } = await addReviewWithPhoto(api);

    await author.put(`/blocks/${member.id}`);

    expect((await member.get(photoUrl)).status).toBe(404);
  });
});
