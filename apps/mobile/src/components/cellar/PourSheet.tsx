import { pourableMl, poursLeft } from "@copita/common/bottle";
import {
  formatVolume,
  fromMl,
  toMl,
  type VolumeUnit,
} from "@copita/common/volume";
import { countOf } from "@copita/common/wording";
import type { CellarItem } from "@copita/validators/cellar";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { DrinkResponsibly } from "@/components/DrinkResponsibly";
import { Sheet } from "@/components/Sheet";
import { useLogPour } from "@/hooks/cellar/use-log-pour";
import { parseVolume } from "@/lib/typed-amounts";
import { useAppSelector } from "@/store/hooks";
import { selectUnit } from "@/store/settings";
import { AmountPicker } from "./AmountPicker";
import { AmountOutcome, AmountProblem, SheetSubject } from "./SheetLines";

const USUAL_POURS: Record<VolumeUnit, number[]> = {
  ml: [20, 30, 40, 60],
  oz: [0.5, 1, 1.5, 2],
};

interface PourProps {
  item: CellarItem;
  onClose: () => void;
}

export function PourSheet({ item, onClose }: PourProps): ReactElement {
  return (
    <Sheet title="Log pour" onClose={onClose}>
      <SheetSubject>{item.spirit.name}</SheetSubject>
      <PourForm item={item} onClose={onClose} />
      <DrinkResponsibly />
    </Sheet>
  );
}

function PourForm({ item, onClose }: PourProps): ReactElement {
  const unit = useAppSelector(selectUnit);
  const logPour = useLogPour(item);
  const [text, setText] = useState(String(fromMl(item.pourMl, unit)));
  const ml = pourableMl(item, parseVolume(text, unit) ?? 0);

  function confirm(): void {
    onClose();
    void logPour(ml);
  }

  return (
    <>
      <AmountPicker
        label="Pour"
        unit={unit}
        text={text}
        presets={USUAL_POURS[unit].map((amount) => ({
          label: String(amount),
          ml: toMl(amount, unit),
        }))}
        onChangeText={setText}
      />
      {ml > 0 ? (
        <AmountOutcome>{describeOutcome(item, ml, unit)}</AmountOutcome>
      ) : (
        <AmountProblem>{`Enter an amount above 0 ${unit}.`}</AmountProblem>
      )}
      <Button
        label={
          item.state === "sealed" ? "Open bottle and log pour" : "Log pour"
        }
        disabled={ml === 0}
        onPress={confirm}
      />
    </>
  );
}

function describeOutcome(
  item: CellarItem,
  ml: number,
  unit: VolumeUnit,
): string {
  const remainingMl = item.remainingMl - ml;
  if (remainingMl === 0)
    return `Takes the last ${formatVolume(ml, unit)} and finishes the bottle`;

  const pours = countOf(poursLeft({ ...item, remainingMl }), "pour");
  return `Leaves ${formatVolume(remainingMl, unit)} · ${pours}`;
}
