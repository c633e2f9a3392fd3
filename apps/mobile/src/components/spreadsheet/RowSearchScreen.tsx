import { Redirect, router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { SpiritSearch } from "@/components/search/SpiritSearch";
import { useImportDraft } from "@/contexts/import-draft";
import { type RowChoice, rowKey } from "@/lib/spreadsheet/rows";

export function RowSearchScreen(): ReactElement {
  const { draft, choose } = useImportDraft();
  const wanted = Number(useLocalSearchParams().row);
  const row = draft?.preview.rows.find(({ rowNumber }) => rowNumber === wanted);
  if (!row) return <Redirect href="/import" />;

  const answer = (choice: RowChoice): void => {
    choose({ [rowKey(row)]: choice });
    router.back();
  };

  return (
    <Screen title="Search the catalog">
      <SpiritSearch
        initialText={row.name}
        emptyAction={() => (
          <Button label="Keep my own name" onPress={() => answer("asTyped")} />
        )}
        onPick={answer}
      />
    </Screen>
  );
}
