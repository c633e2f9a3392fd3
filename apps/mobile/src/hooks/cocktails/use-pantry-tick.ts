import { isAlwaysAtHand, type Stock } from "@copita/common/cocktails/can-make";
import { useNotice } from "@/contexts/notices";
import { selectPantry, selectStock } from "@/store/cocktails/selectors";
import { changePantry } from "@/store/cocktails/thunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

interface PantryTick {
  isTicked: boolean;
  toggle: () => void;
}

/** An ingredient's tick. One that something else supplies cannot be taken off, and says why. */
export function usePantryTick(ingredient: string): PantryTick {
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const isStocked = useAppSelector((state) =>
    selectPantry(state).includes(ingredient),
  );
  const cover = useAppSelector((state) =>
    explainCover(ingredient, selectStock(state)),
  );

  function toggle(): void {
    if (cover && !isStocked) showNotice(cover);
    else void dispatch(changePantry({ ingredient, isStocked: !isStocked }));
  }

  return { isTicked: cover !== null, toggle };
}

function explainCover(ingredient: string, stock: Stock): string | null {
  if (isAlwaysAtHand(ingredient)) return "Ice and water always count.";

  const supply = stock.get(ingredient);
  if (!supply) return null;
  return `Your ${supply.bottle?.spirit.name ?? supply.ingredient} covers this.`;
}
