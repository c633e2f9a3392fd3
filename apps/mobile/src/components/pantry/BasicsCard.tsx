import type { Ingredient } from "@copita/common/cocktails/shelves";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Caption } from "@/components/Text";
import { selectPantry } from "@/store/cocktails/selectors";
import { changePantry } from "@/store/cocktails/thunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

const BASICS: Ingredient[] = [
  "lemon juice",
  "fresh lime",
  "sugar",
  "honey",
  "egg",
  "soda water",
];

/** Stays once it has been used, so that the chips below never move under a thumb. */
export function BasicsCard(): ReactElement {
  const dispatch = useAppDispatch();
  const pantry = useAppSelector(selectPantry);
  const lacking = BASICS.filter((name) => !pantry.includes(name));

  function tickAll(): void {
    for (const ingredient of lacking)
      void dispatch(changePantry({ ingredient, isStocked: true }));
  }

  return (
    <Card>
      <Caption>
        Lemons, limes, sugar, honey, eggs and soda water go a long way. For
        syrup, stir sugar into as much hot water.
      </Caption>
      <Button
        icon="check-all"
        label={lacking.length > 0 ? "Tick the basics" : "You have the basics"}
        disabled={lacking.length === 0}
        onPress={tickAll}
      />
    </Card>
  );
}
