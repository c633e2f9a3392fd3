import { countOf } from "@copita/common/wording";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Caption, Text } from "@/components/Text";
import { useRecentImportsQuery } from "@/lib/api/cellar-imports";
import { formatDay } from "@/lib/days";
import { layout } from "@/styles/layout";
import { UndoImportButton } from "./UndoImportButton";

export function RecentImports(): ReactElement | null {
  const { data } = useRecentImportsQuery();
  if (!data?.items.length) return null;

  return (
    <Card title="Recent imports">
      {data.items.map((saved) => (
        <View key={saved.id} style={layout.row}>
          <View style={layout.fill}>
            <Text>{saved.fileName}</Text>
            <Caption>
              {countOf(saved.addedCount, "bottle")} ·{" "}
              {formatDay(saved.createdAt)}
            </Caption>
          </View>
          <UndoImportButton saved={saved} />
        </View>
      ))}
    </Card>
  );
}
