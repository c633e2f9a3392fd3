/** A rectangle that lies at any angle in a photo, such as a line of text. */
export interface Strip {
  centreX: number;
  centreY: number;
  /** The direction of its length, in radians clockwise from the photo's x axis. */
  angle: number;
  length: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

const QUARTER_TURN = Math.PI / 2;

export function wholeOf({
  width,
  height,
}: {
  width: number;
  height: number;
}): Strip {
  return {
    centreX: width / 2,
    centreY: height / 2,
    angle: 0,
    length: width,
    height,
  };
}

/** The point of the photo that lies so far along and down from the strip's centre. */
export function pointOn(
  { centreX, centreY, angle }: Strip,
  along: number,
  down: number,
): Point {
  return {
    x: centreX + along * Math.cos(angle) - down * Math.sin(angle),
    y: centreY + along * Math.sin(angle) + down * Math.cos(angle),
  };
}

export function cornersOf(strip: Strip): Point[] {
  return [-0.5, 0.5].flatMap((along) =>
    [-0.5, 0.5].map((down) =>
      pointOn(strip, along * strip.length, down * strip.height),
    ),
  );
}

/** The smallest strip at this angle that holds the points. */
export function stripAround(points: Point[], angle: number): Strip {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const along = spanOf(points.map(({ x, y }) => x * cos + y * sin));
  const down = spanOf(points.map(({ x, y }) => y * cos - x * sin));
  return {
    centreX: along.middle * cos - down.middle * sin,
    centreY: along.middle * sin + down.middle * cos,
    angle,
    length: along.size,
    height: down.size,
  };
}

function spanOf(positions: number[]): { middle: number; size: number } {
  const first = Math.min(...positions);
  const last = Math.max(...positions);
  return { middle: (first + last) / 2, size: last - first };
}

/** The same rectangle, read in another of its four directions. */
export function turned(strip: Strip, quarterTurns: number): Strip {
  const angle = strip.angle + quarterTurns * QUARTER_TURN;
  return quarterTurns % 2 === 0
    ? { ...strip, angle }
    : { ...strip, angle, length: strip.height, height: strip.length };
}

/** The same rectangle, read in whichever of its four directions is closest to `angle`. */
export function turnedTowards(strip: Strip, angle: number): Strip {
  return turned(strip, Math.round((angle - strip.angle) / QUARTER_TURN));
}

/** Whether both ends agree to within about a letter. */
export function isSamePlace(a: Strip, b: Strip): boolean {
  const shift = Math.hypot(a.centreX - b.centreX, a.centreY - b.centreY);
  return shift + Math.abs(a.length - b.length) / 2 < a.height / 2;
}
