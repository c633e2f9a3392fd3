import type { Cocktail } from "@copita/validators/cocktail";
import type { ReactElement } from "react";
import { View } from "react-native";
import { DrinkResponsibly } from "@/components/DrinkResponsibly";
import { RowList } from "@/components/RowList";
import { refreshCellar } from "@/store/cellar/thunks";
import { refreshPantry } from "@/store/cocktails/thunks";
import { useAppDispatch } from "@/store/hooks";
import { layout } from "@/styles/layout";
import { CocktailRow } from "./CocktailRow";

interface CocktailListProps {
  cocktails: Cocktail[];
  header: ReactElement | null;
  empty: ReactElement;
}

export function CocktailList({
  cocktails,
  header,
  empty,
}: CocktailListProps): ReactElement {
  const dispatch = useAppDispatch();

  return (
    <RowList
      data={cocktails}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CocktailRow cocktail={item} />}
      ListHeaderComponent={cocktails.length > 0 ? header : null}
      ListEmptyComponent={empty}
      ListFooterComponent={
        <View style={layout.page}>
          <DrinkResponsibly />
        </View>
      }
      onRefresh={() =>
        Promise.all([dispatch(refreshCellar()), dispatch(refreshPantry())])
      }
    />
  );
}
