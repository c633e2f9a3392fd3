import { capitalise } from "@copita/common/wording";
import type { Cocktail } from "@copita/validators/cocktail";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { DrawnGlass } from "@/components/glass/DrawnGlass";
import { ListRow } from "@/components/ListRow";
import { PictureTile, TILE_DRAWING_HEIGHT } from "@/components/PictureTile";
import { Caption } from "@/components/Text";
import { Readiness } from "./Readiness";

export const CocktailRow = memo(function CocktailRow({
  cocktail,
}: {
  cocktail: Cocktail;
}): ReactElement {
  const needed = cocktail.ingredients.filter(({ isOptional }) => !isOptional);

  return (
    <ListRow
      title={cocktail.name}
      picture={
        <PictureTile>
          <DrawnGlass cocktail={cocktail} height={TILE_DRAWING_HEIGHT} />
        </PictureTile>
      }
      onPress={() => router.navigate(`/cocktail/${cocktail.id}`)}
    >
      <Caption numberOfLines={2}>
        {capitalise(needed.map(({ name }) => name).join(", "))}
      </Caption>
      <Readiness cocktail={cocktail} />
    </ListRow>
  );
});
