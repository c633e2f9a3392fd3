import type { FaultyRow } from "@copita/validators/cellar-import";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Icon } from "@/components/Icon";
import { Caption, Text } from "@/components/Text";
import { layout } from "@/styles/layout";

export function ErrorRow({ row }: { row: FaultyRow }): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      accessible
      style={[
        layout.page,
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <Icon name="alert-circle-outline" colour="error" />
      <View style={layout.fill}>
        {row.name !== "" && <Text variant="titleMedium">{row.name}</Text>}
        <Caption>{row.error}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", borderBottomWidth: 1 },
});
