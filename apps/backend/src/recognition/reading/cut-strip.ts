import { Image } from "paddleocr";
import { type Point, pointOn, type Strip } from "./strip";

interface Size {
  width: number;
  height: number;
}

/** paddleocr crops and resizes whatever it is handed, pixel by pixel, even to the size that it has. */
class Cutting extends Image {
  override crop(area: Point & Size): Image {
    return this.hasSize(area) ? this : super.crop(area);
  }

  override resize(size: Partial<Size>): Image {
    return this.hasSize(size) ? this : super.resize(size);
  }

  private hasSize({ width, height }: Partial<Size>): boolean {
    return width === this.width && height === this.height;
  }
}

/** The strip's pixels, laid level and scaled to the size given. Past its edges the photo repeats its last pixel. */
export function cutStrip(
  photo: Image,
  strip: Strip,
  { width, height }: Size,
): Image {
  const rowBytes = width * photo.channels;
  const pixels = new Uint8Array(rowBytes * height);

  for (let row = 0; row < height; row++) {
    const down = ((row + 0.5) / height - 0.5) * strip.height;
    const from = pointOn(strip, -strip.length / 2, down);
    const to = pointOn(strip, strip.length / 2, down);
    fillRow(
      pixels.subarray(row * rowBytes, (row + 1) * rowBytes),
      photo,
      from,
      to,
    );
  }
  return new Cutting(width, height, photo.channels, pixels);
}

/** Samples evenly between two points, each time blending the four nearest pixels. */
function fillRow(
  row: Uint8Array,
  { data, width, height, channels }: Image,
  from: Point,
  to: Point,
): void {
  const samples = row.length / channels;
  const stepX = (to.x - from.x) / samples;
  const stepY = (to.y - from.y) / samples;

  for (let sample = 0; sample < samples; sample++) {
    const x = clamp(from.x + (sample + 0.5) * stepX, width - 2);
    const y = clamp(from.y + (sample + 0.5) * stepY, height - 2);
    const left = Math.floor(x);
    const top = Math.floor(y);

    for (let channel = 0; channel < channels; channel++) {
      const upper = (top * width + left) * channels + channel;
      const lower = upper + width * channels;
      row[sample * channels + channel] = blend(
        blend(data[upper] ?? 0, data[upper + channels] ?? 0, x - left),
        blend(data[lower] ?? 0, data[lower + channels] ?? 0, x - left),
        y - top,
      );
    }
  }
}

function clamp(position: number, last: number): number {
  return Math.max(0, Math.min(position, last));
}

function blend(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}
