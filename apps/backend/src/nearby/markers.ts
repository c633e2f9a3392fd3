import { distanceKm } from "@copita/common/position";
import { type Marker, NEARBY_RADIUS_KM } from "@copita/validators/nearby";
import { type Cell, toPosition } from "./circle";

/** With fewer, a marker could be someone's home. */
export const MEMBERS_PER_MARKER = 3;

const BLOCK_WIDTH_IN_CELLS = 5;

/** Far enough to hold the whole of any block whose middle is within the radius. */
export const MARKER_REACH_KM = NEARBY_RADIUS_KM + 4;

export interface CellCrowd extends Cell {
  memberCount: number;
  /** Complete where the cell has too few for a marker of its own. */
  memberIds: string[];
}

/**
 * A busy cell gets its own marker, and the quiet ones are pooled in blocks. Both lie on a fixed
 * grid and are counted whole, so moving `centre` never shifts a marker or slices its count.
 */
export function placeMarkers(crowds: CellCrowd[], centre: Cell): Marker[] {
  const quiet = crowds.filter((crowd) => !isBusy(crowd));

  return [...crowds, ...poolInBlocks(quiet)]
    .filter(isBusy)
    .map((crowd) => ({ ...toPosition(crowd), memberCount: crowd.memberCount }))
    .filter(
      (marker) => distanceKm(marker, toPosition(centre)) <= NEARBY_RADIUS_KM,
    );
}

function isBusy({ memberCount }: CellCrowd): boolean {
  return memberCount >= MEMBERS_PER_MARKER;
}

function poolInBlocks(crowds: CellCrowd[]): CellCrowd[] {
  const blocks = new Map<string, CellCrowd>();
  for (const crowd of crowds) {
    const lat = middleOfBlock(crowd.lat);
    const lng = middleOfBlock(crowd.lng);
    const key = `${lat},${lng}`;
    const members = new Set([
      ...(blocks.get(key)?.memberIds ?? []),
      ...crowd.memberIds,
    ]);
    blocks.set(key, {
      lat,
      lng,
      memberCount: members.size,
      memberIds: [...members],
    });
  }
  return [...blocks.values()];
}

function middleOfBlock(hundredths: number): number {
  const edge =
    Math.floor(hundredths / BLOCK_WIDTH_IN_CELLS) * BLOCK_WIDTH_IN_CELLS;
  return edge + (BLOCK_WIDTH_IN_CELLS - 1) / 2;
}
