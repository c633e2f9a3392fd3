import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { TabScreen } from "@/components/Screen";
import { SearchBox } from "@/components/SearchBox";
import { Segments } from "@/components/Segments";
import { Loaded } from "@/components/StatusViews";
import {
  type CocktailTab,
  useCocktailList,
} from "@/hooks/cocktails/use-cocktail-list";
import { useRecipes } from "@/hooks/cocktails/use-recipes";
import { useDebounced } from "@/hooks/use-debounced";
import { SPACE } from "@/styles/layout";
import { BestPurchaseCard } from "./BestPurchaseCard";
import { CocktailList } from "./CocktailList";
import { NoCocktails } from "./NoCocktails";

const TABS: { value: CocktailTab; label: string }[] = [
  { value: "canMake", label: "Can make now" },
  { value: "missingOne", label: "Missing one" },
  { value: "all", label: "All" },
];

export function CocktailsScreen(): ReactElement {
  const [tab, setTab] = useState<CocktailTab>("canMake");
  const [text, setText] = useState("");
  const wanted = useDebounced(text).trim();
  const recipes = useRecipes();
  const cocktails = useCocktailList(tab, wanted);

  return (
    <TabScreen
      title="Cocktails"
      actions={
        <Button
          kind="outlined"
          isCompact
          icon="fridge-outline"
          label="Pantry"
          onPress={() => router.navigate("/pantry")}
        />
      }
    >
      <View style={styles.search}>
        <SearchBox label="Search recipes" text={text} onChangeText={setText} />
      </View>
      <Segments segments={TABS} chosen={tab} onChoose={setTab} />
      <Loaded query={recipes}>
        {() => (
          <CocktailList
            // Each new list starts at its top.
            key={`${tab} ${wanted}`}
            cocktails={cocktails}
            header={
              tab === "missingOne" ? (
                <BestPurchaseCard cocktails={cocktails} />
              ) : null
            }
            empty={
              <NoCocktails
                tab={tab}
                isSearching={wanted !== ""}
                onShowAll={() => setTab("all")}
              />
            }
          />
        )}
      </Loaded>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.edge, paddingBottom: SPACE.xs },
});
