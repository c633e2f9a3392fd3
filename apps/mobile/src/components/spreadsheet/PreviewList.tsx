import { formatCount } from "@copita/common/wording";
import type { SoundRow } from "@copita/validators/cellar-import";
import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { RowList } from "@/components/RowList";
import { Caption } from "@/components/Text";
import { type ImportDraft, useImportDraft } from "@/contexts/import-draft";
import type { ImportConfirmation } from "@/hooks/spreadsheet/use-import-confirmation";
import {
  choiceFor,
  firstSuggestions,
  groupOf,
  isSound,
  type RowGroup,
  rowKey,
  undecidedRows,
} from "@/lib/spreadsheet/rows";
import { layout } from "@/styles/layout";
import { EntryRow } from "./EntryRow";
import { ErrorRow } from "./ErrorRow";
import { FileQuestions } from "./FileQuestions";
import { FileSettings } from "./FileSettings";

const GROUPS: { group: RowGroup; label: string; hint: string }[] = [
  {
    group: "matched",
    label: "Matched",
    hint: "Tap a row to change it or leave it out.",
  },
  {
    group: "choose",
    label: "Choose one",
    hint: "We are not sure of these. Confirm our suggestion, or tap the row for others.",
  },
  {
    group: "unknown",
    label: "Not in the catalog",
    hint: "These keep the names that you gave them, and only you see them.",
  },
  {
    group: "error",
    label: "Errors",
    hint: "Fix these in your file and import it again. Bottles that are in your cellar by then are not added twice.",
  },
];

interface PreviewListProps {
  draft: ImportDraft;
  confirmation: ImportConfirmation;
  onOpenRow: (row: SoundRow) => void;
}

export function PreviewList({
  draft,
  confirmation,
  onOpenRow,
}: PreviewListProps): ReactElement {
  const { preview, choices } = draft;
  const { choose } = useImportDraft();
  const [chosenGroup, setChosenGroup] = useState<RowGroup>();
  const groups = useMemo(
    () =>
      GROUPS.map((about) => ({
        ...about,
        rows: preview.rows.filter((row) => groupOf(row) === about.group),
      })).filter(({ rows }) => rows.length > 0),
    [preview],
  );
  const shown = groups.find(({ group }) => group === chosenGroup) ?? groups[0];
  const undecided = undecidedRows(shown?.rows ?? [], choices);

  return (
    <RowList
      data={shown?.rows}
      keyExtractor={rowKey}
      ListHeaderComponent={
        <View style={layout.page}>
          <FileSettings draft={draft} confirmation={confirmation} />
          <FileQuestions draft={draft} />
          <View role="radiogroup" style={layout.wrappingRow}>
            {groups.map(({ group, label, rows }) => (
              <Chip
                key={group}
                label={`${label} · ${formatCount(rows.length)}`}
                isChosen={group === shown?.group}
                onPress={() => setChosenGroup(group)}
              />
            ))}
          </View>
          <Caption>{shown?.hint}</Caption>
          {undecided.length > 0 && (
            <Button
              kind="outlined"
              label="Accept all suggestions"
              onPress={() => choose(firstSuggestions(undecided))}
            />
          )}
        </View>
      }
      renderItem={({ item: row }) =>
        isSound(row) ? (
          <EntryRow
            row={row}
            choice={choiceFor(row, choices)}
            onAccept={() => choose(firstSuggestions([row]))}
            onPress={() => onOpenRow(row)}
          />
        ) : (
          <ErrorRow row={row} />
        )
      }
    />
  );
}
