import type { DateOrder, SoundRow } from "@copita/validators/cellar-import";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { Caption } from "@/components/Text";
import { type ImportDraft, useImportDraft } from "@/contexts/import-draft";
import { useAttempt } from "@/hooks/use-attempt";
import { isSound } from "@/lib/spreadsheet/rows";
import { layout } from "@/styles/layout";

const DATE_ORDERS: { dateOrder: DateOrder; label: string }[] = [
  { dateOrder: "dayFirst", label: "3 April" },
  { dateOrder: "monthFirst", label: "March 4" },
];
const ACCENTED_WORDS_SHOWN = 5;

/** What the file itself leaves open. */
export function FileQuestions({
  draft: { preview, options },
}: {
  draft: ImportDraft;
}): ReactElement {
  return (
    <>
      {preview.hasAmbiguousDates && <DateQuestion chosen={options.dateOrder} />}
      {preview.hasGuessedAccents && (
        <AccentQuestion rows={preview.rows.filter(isSound)} />
      )}
    </>
  );
}

function DateQuestion({ chosen }: { chosen?: DateOrder }): ReactElement {
  const { reread } = useImportDraft();
  const attempt = useAttempt();

  return (
    <Card title="In your dates, what is 03/04?">
      <View role="radiogroup" style={layout.wrappingRow}>
        {DATE_ORDERS.map(({ dateOrder, label }) => (
          <Chip
            key={dateOrder}
            label={label}
            isChosen={dateOrder === chosen}
            onPress={() => attempt(() => reread({ dateOrder }))}
          />
        ))}
      </View>
    </Card>
  );
}

function AccentQuestion({ rows }: { rows: SoundRow[] }): ReactElement | null {
  const words = rows
    .flatMap(({ name, shelf, note }) =>
      [name, shelf, note].join(" ").split(/\s/),
    )
    .filter((word) => /[^ -~]/.test(word));
  if (words.length === 0) return null;

  const shown = [...new Set(words)].slice(0, ACCENTED_WORDS_SHOWN);
  return (
    <Card title="Are these accents right?">
      <Caption>
        We read “{shown.join("”, “")}”. If that is not what you wrote, save the
        file as CSV UTF-8 or .xlsx and choose it again.
      </Caption>
    </Card>
  );
}
