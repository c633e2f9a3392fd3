import type { SoundRow } from "@copita/validators/cellar-import";
import type { SpiritSummary } from "@copita/validators/spirit";
import type { ReactElement } from "react";
import { BottleTile } from "@/components/bottle/BottleTile";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Caption } from "@/components/Text";
import type { RowChoice } from "@/lib/spreadsheet/rows";
import { describeEntry } from "@/lib/spreadsheet/wording";
import { useAppSelector } from "@/store/hooks";
import { selectUnit } from "@/store/settings";

const NOTHING_KNOWN = {
  id: "",
  status: "pending",
  style: null,
  producer: null,
  country: null,
  region: null,
  ageYears: null,
  imageUrl: null,
  ratingAvg: null,
  ratingCount: 0,
  communityAroma: {},
} satisfies Partial<SpiritSummary>;

interface EntryRowProps {
  row: SoundRow;
  /** Without one, the row shows our first suggestion as a question. */
  choice: RowChoice | undefined;
  onAccept: () => void;
  onPress: () => void;
}

export function EntryRow({
  row,
  choice,
  onAccept,
  onPress,
}: EntryRowProps): ReactElement {
  const unit = useAppSelector(selectUnit);
  const spirit = spiritToShow(row, choice ?? row.candidates[0]?.spirit);
  const isLeftOut = choice === "leftOut";

  return (
    <ListRow
      picture={
        <BottleTile spirit={spirit} level={row.remainingMl / row.bottleMl} />
      }
      title={choice ? spirit.name : `${spirit.name}?`}
      aside={
        choice && <Icon name={isLeftOut ? "close" : "check"} colour="primary" />
      }
      action={
        !choice && (
          <Button
            isCompact
            kind="outlined"
            label="Yes"
            accessibleName={`Yes, ${row.name} is ${spirit.name}`}
            onPress={onAccept}
          />
        )
      }
      onPress={onPress}
    >
      <Caption>
        Row {row.rowNumber}
        {spirit.name !== row.name && `: “${row.name}”`}
      </Caption>
      <Caption>{isLeftOut ? "Left out" : describeEntry(row, unit)}</Caption>
    </ListRow>
  );
}

function spiritToShow(
  { name, type, abvPct }: SoundRow,
  choice: RowChoice | undefined,
): SpiritSummary {
  return typeof choice === "object"
    ? choice
    : { ...NOTHING_KNOWN, name, type, abvPct };
}
