import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { Problem } from "@/components/form/Problem";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { Heading, Text } from "@/components/Text";
import { useDevice } from "@/contexts/device";
import { useImportDraft } from "@/contexts/import-draft";
import { OFFLINE, toFailure } from "@/lib/api/failure";
import { useAppSelector } from "@/store/hooks";
import { selectIsOnline } from "@/store/network";
import { Footer } from "./Footer";
import { RecentImports } from "./RecentImports";
import { SampleSheet } from "./SampleSheet";

// Android's file providers disagree about the type of a CSV.
const SPREADSHEET_TYPES = [
  "text/*",
  "application/csv",
  "application/octet-stream",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

export function ImportScreen(): ReactElement {
  const { files } = useDevice();
  const { open, isReading } = useImportDraft();
  const isOnline = useAppSelector(selectIsOnline);
  const [problem, setProblem] = useState<string>();

  async function chooseFile(): Promise<void> {
    setProblem(undefined);
    try {
      const file = await files.choose(SPREADSHEET_TYPES);
      if (!file) return;
      await open(file);
      router.navigate("/import/preview");
    } catch (error) {
      setProblem(toFailure(error).message);
    }
  }

  return (
    <Screen title="Import">
      <Page>
        <SampleSheet />
        <Heading>Bring your spreadsheet as it is</Heading>
        <Text colour="onSurfaceVariant">
          A CSV or Excel file with a column of names is enough. Size, quantity,
          level, price, purchase date, shelf and notes come along if you have
          them.
        </Text>
        <Text colour="onSurfaceVariant">
          You check everything before it is saved, and you can undo it.
        </Text>
        <RecentImports />
      </Page>
      <Footer>
        <Problem message={isOnline ? problem : OFFLINE.message} />
        <Button
          icon="file-table-outline"
          label="Choose a file"
          isBusy={isReading}
          disabled={!isOnline}
          onPress={chooseFile}
        />
      </Footer>
    </Screen>
  );
}
