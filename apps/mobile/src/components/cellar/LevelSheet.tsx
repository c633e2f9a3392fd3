import { afterEdit } from "@copita/common/bottle";
import { fromMl } from "@copita/common/volume";
import type { CellarItem } from "@copita/validators/cellar";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { describeLevel } from "@/lib/cellar/wording";
import { parseVolume } from "@/lib/typed-amounts";
import { editBottle } from "@/store/cellar/thunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectUnit } from "@/store/settings";
import { AmountPicker } from "./AmountPicker";
import { AmountOutcome, AmountProblem, SheetSubject } from "./SheetLines";

const SHARES = { "¼": 0.25, "½": 0.5, "¾": 0.75, Full: 1 };

interface LevelProps {
  item: CellarItem;
  onClose: () => void;
}

export function LevelSheet({ item, onClose }: LevelProps): ReactElement {
  return (
    <Sheet title="Set level" onClose={onClose}>
      <SheetSubject>
        Corrects what is left, without logging a pour.
      </SheetSubject>
      <LevelForm item={item} onClose={onClose} />
    </Sheet>
  );
}

function LevelForm({ item, onClose }: LevelProps): ReactElement {
  const dispatch = useAppDispatch();
  const unit = useAppSelector(selectUnit);
  const [text, setText] = useState(String(fromMl(item.remainingMl, unit)));
  const remainingMl = parseVolume(text, unit);
  const fits = remainingMl !== null && remainingMl <= item.bottleMl;

  function confirm(): void {
    if (!fits) return;
    onClose();
    void dispatch(editBottle(item, { remainingMl }));
  }

  return (
    <>
      <AmountPicker
        label="Level"
        unit={unit}
        text={text}
        presets={Object.entries(SHARES).map(([label, share]) => ({
          label,
          ml: Math.round(share * item.bottleMl),
        }))}
        onChangeText={setText}
      />
      {fits ? (
        <AmountOutcome>
          {describeLevel(afterEdit(item, { remainingMl }), unit)}
        </AmountOutcome>
      ) : (
        <AmountProblem>
          {`Enter a level from 0 to ${fromMl(item.bottleMl, unit)} ${unit}.`}
        </AmountProblem>
      )}
      <Button label="Save level" disabled={!fits} onPress={confirm} />
    </>
  );
}
