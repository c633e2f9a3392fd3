import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { LoadedRows } from "@/components/LoadedRows";
import { Screen } from "@/components/Screen";
import { SpiritRow } from "@/components/spirit/SpiritRow";
import { MessageView } from "@/components/StatusViews";
import { Caption } from "@/components/Text";
import { useRecentScansQuery } from "@/lib/api/scans";
import { formatDay } from "@/lib/days";

export function RecentScansScreen(): ReactElement {
  const query = useRecentScansQuery();

  return (
    <Screen title="Recent scans">
      <LoadedRows
        query={query}
        renderItem={({ item }) => (
          <SpiritRow spirit={item.spirit}>
            <Caption>Scanned {formatDay(item.createdAt)}</Caption>
          </SpiritRow>
        )}
        empty={
          <MessageView
            icon="line-scan"
            title="No scans yet"
            message="The bottles that you identify are listed here."
          >
            <Button
              label="Scan a bottle"
              onPress={() => router.navigate("/scan")}
            />
          </MessageView>
        }
      />
    </Screen>
  );
}
