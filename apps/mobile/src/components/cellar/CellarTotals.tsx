import { formatVolume, type VolumeUnit } from "@copita/common/volume";
import { countOf, formatCount } from "@copita/common/wording";
import type { CellarItem } from "@copita/validators/cellar";
import type { ReactElement } from "react";
import { countFigure, FigureTiles } from "@/components/FigureTiles";
import { Caption } from "@/components/Text";
import type { BottleSegment } from "@/lib/cellar/arrange";
import { formatPaid } from "@/lib/cellar/wording";
import { useAppSelector } from "@/store/hooks";
import { selectUnit } from "@/store/settings";

interface CellarTotalsProps {
  segment: BottleSegment;
  /** The bottles that are listed, so that the totals follow a search. */
  items: CellarItem[];
}

export function CellarTotals({
  segment,
  items,
}: CellarTotalsProps): ReactElement {
  const unit = useAppSelector(selectUnit);

  if (segment === "collection") return <CollectionTotals items={items} />;
  return (
    <Caption>
      {segment === "open"
        ? describeOpen(items, unit)
        : countOf(items.length, "wish", "wishes")}
    </Caption>
  );
}

function CollectionTotals({ items }: { items: CellarItem[] }): ReactElement {
  const open = items.filter(({ state }) => state === "open");
  const spent = items.reduce((sum, { price }) => sum + (price ?? 0), 0);

  return (
    <>
      <FigureTiles
        figures={[
          countFigure(items.length, "Bottle"),
          { label: "Open", value: formatCount(open.length) },
        ]}
      />
      {spent > 0 && (
        <Caption>Your prices add up to {formatPaid(spent)}.</Caption>
      )}
    </>
  );
}

function describeOpen(items: CellarItem[], unit: VolumeUnit): string {
  const ml = items.reduce((sum, { remainingMl }) => sum + remainingMl, 0);
  return `${countOf(items.length, "bottle")} · ${formatVolume(ml, unit)} left`;
}
