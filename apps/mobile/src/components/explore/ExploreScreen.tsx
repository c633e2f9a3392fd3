import { hasAroma } from "@copita/common/compatibility";
import type { SpiritSort } from "@copita/validators/catalog";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { TabScreen } from "@/components/Screen";
import { SpiritResults } from "@/components/search/SpiritResults";
import { SearchBox } from "@/components/SearchBox";
import { useCategoriesQuery } from "@/lib/api/catalog";
import { selectTaste } from "@/store/account/slice";
import { useAppSelector } from "@/store/hooks";
import { selectIsOnline } from "@/store/network";
import { SPACE } from "@/styles/layout";
import { CategoryChips } from "./CategoryChips";
import { countFilters, NO_FILTERS, toFilters } from "./filter-choices";
import { FiltersButton } from "./FiltersButton";
import { SortButton } from "./SortButton";

const COUNTS_LIFETIME_MS = 5 * 60_000;

export function ExploreScreen(): ReactElement {
  const [text, setText] = useState("");
  const [choices, setChoices] = useState(NO_FILTERS);
  const [sort, setSort] = useState<SpiritSort>("popularity");
  const isOnline = useAppSelector(selectIsOnline);
  const categories = useCategoriesQuery(undefined, {
    pollingInterval: COUNTS_LIFETIME_MS,
  });

  return (
    <TabScreen
      title="Explore"
      actions={
        <>
          <SortButton sort={sort} onChoose={setSort} />
          <Button
            kind="outlined"
            isCompact
            icon="map-marker-outline"
            label="Nearby"
            onPress={() => router.navigate("/nearby")}
          />
        </>
      }
    >
      <View style={styles.search}>
        <SearchBox
          label="Search spirits"
          text={text}
          onChangeText={setText}
          trailing={<FiltersButton applied={choices} onApply={setChoices} />}
        />
      </View>
      <CategoryChips
        categories={isOnline ? categories.data?.items : undefined}
        chosen={choices.type}
        onChoose={(type) => setChoices({ ...choices, type })}
      />
      <SpiritResults
        text={text}
        filters={toFilters(choices)}
        sort={sort}
        header={sort === "match" ? <TasteReminder /> : undefined}
        onRefresh={categories.refetch}
        emptyAction={(name) => (
          <>
            {countFilters(choices) > 0 && (
              <Button
                label="Clear filters"
                onPress={() => setChoices(NO_FILTERS)}
              />
            )}
            <Button
              kind="outlined"
              label="Suggest new spirit"
              onPress={() =>
                router.navigate({ pathname: "/suggest", params: { name } })
              }
            />
          </>
        )}
      />
    </TabScreen>
  );
}

function TasteReminder(): ReactElement | null {
  const taste = useAppSelector(selectTaste);
  if (hasAroma(taste)) return null;

  return (
    <Banner
      icon="information-outline"
      message="Best match needs to know what you like."
      action={
        <Button
          kind="plain"
          isCompact
          label="Set your taste"
          onPress={() => router.navigate("/taste")}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.edge, paddingBottom: SPACE.md },
});
