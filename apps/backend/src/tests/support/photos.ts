import sharp from "sharp";
import { type Client, formWith } from "./client";

export function blankImage(width = 40, height = 30) {
  return sharp({
    create: { width, height, channels: 3, background: "#8a4510" },
  });
}

/** Uploads a blank photo and gives its URL. The stand-in recognizer answers by `fileName`. */
export async function uploadPhoto(
  member: Client,
  fileName = "photo.jpg",
): Promise<string> {
  const reply = await member.post(
    "/media",
    formWith("photo", fileName, await blankImage().jpeg().toBuffer()),
  );
  return reply.body.url;
}
