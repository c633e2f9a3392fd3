import { capitalise } from "@copita/common/wording";
import type { Cocktail } from "@copita/validators/cocktail";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { DrawnGlass } from "@/components/glass/DrawnGlass";
import { ListRow } from "@/components/ListRow";
import { Caption } from "@/components/Text";
import { layout, RADIUS } from "@/styles/layout";
import { Readiness } from "./Readiness";

export const CocktailRow = memo(function CocktailRow({
  cocktail,
}: {
  cocktail: Cocktail;
}): ReactElement {
  const { colors } = useTheme();
  const needed = cocktail.ingredients.filter(({ isOptional }) => !isOptional);

  return (
    <ListRow
      title={cocktail.name}
      picture={
        <View
          style={[
            layout.centred,
            styles.tile,
            { backgroundColor: colors.surfaceVariant },
          ]}
        >
          <DrawnGlass cocktail={cocktail} height={66} />
        </View>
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

const styles = StyleSheet.create({
  tile: { width: 60, height: 76, borderRadius: RADIUS.control },
});
