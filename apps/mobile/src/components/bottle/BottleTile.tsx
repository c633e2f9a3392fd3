import type { SpiritSummary } from "@copita/validators/spirit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PictureTile, TILE_DRAWING_HEIGHT } from "@/components/PictureTile";
import { ServerPhoto } from "@/components/ServerPhoto";
import { DrawnBottle } from "./DrawnBottle";

interface BottleTileProps {
  spirit: SpiritSummary;
  /** The share that is left, which only the drawing can show. */
  level?: number;
}

export function BottleTile({ spirit, level }: BottleTileProps): ReactElement {
  return (
    <PictureTile>
      {spirit.imageUrl && level === undefined ? (
        <ServerPhoto url={spirit.imageUrl} style={StyleSheet.absoluteFill} />
      ) : (
        <DrawnBottle
          spirit={spirit}
          height={TILE_DRAWING_HEIGHT}
          level={level}
        />
      )}
    </PictureTile>
  );
}
