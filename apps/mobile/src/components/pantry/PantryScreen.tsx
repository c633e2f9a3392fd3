import { INGREDIENTS } from "@copita/common/cocktails/ingredients";
import { searchTextOf } from "@copita/common/cocktails/other-names";
import { SHELVES } from "@copita/common/cocktails/shelves";
import { countOf } from "@copita/common/wording";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Banner } from "@/components/Banner";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { SearchBox } from "@/components/SearchBox";
import { MessageView } from "@/components/StatusViews";
import { useCocktailList } from "@/hooks/cocktails/use-cocktail-list";
import { createFuzzySearch } from "@/lib/fuzzy-search";
import { refreshPantry } from "@/store/cocktails/thunks";
import { useAppDispatch } from "@/store/hooks";
import { BasicsCard } from "./BasicsCard";
import { ShelfCard } from "./ShelfCard";

const searchIngredients = createFuzzySearch(INGREDIENTS, searchTextOf);

export function PantryScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [text, setText] = useState("");
  const found = searchIngredients(text);

  return (
    <Screen title="Pantry">
      <Page onRefresh={() => dispatch(refreshPantry())}>
        <SearchBox
          label="Search ingredients"
          text={text}
          onChangeText={setText}
        />
        {text === "" && <BasicsCard />}
        {Object.entries(SHELVES).map(([title, ingredients]) => (
          <ShelfCard
            key={title}
            title={title}
            ingredients={ingredients.filter((name) => found.includes(name))}
          />
        ))}
        {found.length === 0 && (
          <MessageView
            icon="magnify"
            title="No recipe calls for that"
            message="Try the kind instead of the brand, such as amaro for Averna."
          />
        )}
      </Page>
      <RunningTotal />
    </Screen>
  );
}

function RunningTotal(): ReactElement {
  const { length } = useCocktailList("canMake");
  const message =
    length === 0
      ? "Tick what you have. Cellar bottles count already."
      : `You can make ${countOf(length, "cocktail")}`;

  return (
    <View aria-live="polite">
      <Banner icon="glass-cocktail" message={message} />
    </View>
  );
}
