import { Image } from "paddleocr";
import type { Strip } from "./strip";

/** The strip's pixels, laid level and scaled to the size given. Past its edges the photo repeats its last pixel. */
export function cutStrip(
  photo: Image,
  strip: Strip,
  { width, height }: { width: number; height: number },
): Image {
  const { data, channels } = photo;
  const cut = new Uint8Array(width * height * channels);
  const cos = Math.cos(strip.angle);
  const sin = Math.sin(strip.angle);
  let filled = 0;

  for (let row = 0; row < height; row++) {
    const down = ((row + 0.5) / height - 0.5) * strip.height;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width - 0.5) * strip.length;
      const x = clamp(
        strip.centreX + along * cos - down * sin,
        photo.width - 2,
      );
      const y = clamp(
        strip.centreY + along * sin + down * cos,
        photo.height - 2,
      );
      const left = Math.floor(x);
      const top = Math.floor(y);

      for (let channel = 0; channel < channels; channel++) {
        const upper = (top * photo.width + left) * channels + channel;
        const lower = upper + photo.width * channels;
        cut[filled++] = blend(
          blend(data[upper] ?? 0, data[upper + channels] ?? 0, x - left),
          blend(data[lower] ?? 0, data[lower + channels] ?? 0, x - left),
          y - top,
        );
      }
    }
  }
  return new Image(width, height, channels, cut);
}

function clamp(position: number, last: number): number {
  return Math.max(0, Math.min(position, last));
}

function blend(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}
