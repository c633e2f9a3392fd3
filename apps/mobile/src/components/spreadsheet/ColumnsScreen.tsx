import { withRole } from "@copita/common/spreadsheet/roles";
import {
  COLUMN_ROLES,
  type SpreadsheetPreview,
} from "@copita/validators/cellar-import";
import { Redirect } from "expo-router";
import { type ReactElement, useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { CardFrame } from "@/components/Card";
import { ChoiceSheet } from "@/components/ChoiceSheet";
import { MenuRow } from "@/components/MenuRow";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { Caption, Text } from "@/components/Text";
import { useImportDraft } from "@/contexts/import-draft";
import { useAttempt } from "@/hooks/use-attempt";
import { ROLE_LABELS } from "@/lib/spreadsheet/wording";

const ROLE_CHOICES = COLUMN_ROLES.map((value) => ({
  value,
  label: ROLE_LABELS[value],
}));

type Column = SpreadsheetPreview["columns"][number] & { place: number };

export function ColumnsScreen(): ReactElement {
  const { colors } = useTheme();
  const { draft, reread, isReading } = useImportDraft();
  const attempt = useAttempt();
  const [edited, setEdited] = useState<Column>();
  if (!draft) return <Redirect href="/import" />;

  const roles = draft.preview.columns.map(({ role }) => role);
  const filled = draft.preview.columns
    .map((column, place) => ({ ...column, place }))
    .filter(({ example }) => example !== "");

  return (
    <Screen
      title="Columns"
      actions={
        isReading && (
          <ActivityIndicator aria-label="Loading" color={colors.primary} />
        )
      }
    >
      <Page>
        <Caption>
          Tap a column of {draft.file.name} to say what it holds.
        </Caption>
        <CardFrame>
          {filled.map((column) => (
            <ColumnRow
              key={column.place}
              column={column}
              onPress={() => setEdited(column)}
            />
          ))}
        </CardFrame>
      </Page>
      {edited && !isReading && (
        <ChoiceSheet
          title={`What is in “${edited.heading}”?`}
          choices={ROLE_CHOICES}
          chosen={edited.role}
          onChoose={(role) =>
            attempt(() =>
              reread({ roles: withRole(roles, edited.place, role) }),
            )
          }
          onClose={() => setEdited(undefined)}
        />
      )}
    </Screen>
  );
}

interface ColumnRowProps {
  column: Column;
  onPress: () => void;
}

function ColumnRow({ column, onPress }: ColumnRowProps): ReactElement {
  return (
    <MenuRow
      label={column.heading}
      detail={column.example}
      aside={
        <Text
          variant="labelMedium"
          colour={column.role === "ignored" ? "onSurfaceVariant" : "primary"}
          style={styles.role}
        >
          {ROLE_LABELS[column.role]}
        </Text>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  role: { maxWidth: "45%", textAlign: "right" },
});
