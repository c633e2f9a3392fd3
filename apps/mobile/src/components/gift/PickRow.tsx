import type { GiftPick, Recipient } from "@copita/validators/gift";
import type { ReactElement, ReactNode } from "react";
import { ScorePill } from "@/components/spirit/ScorePill";
import { SpiritRow } from "@/components/spirit/SpiritRow";

export interface BottleChoice {
  spiritId: string;
  /** Only for a bottle that leaves the giver's cellar. */
  cellarItemId?: string;
}

export interface PicksProps {
  recipient: Recipient;
  onChoose: (choice: BottleChoice) => void;
}

interface PickRowProps {
  pick: GiftPick;
  /** In place of the rating. */
  children?: ReactNode;
  onPress: () => void;
}

/** A spirit with the recipient's score, if they share it, and never the giver's. */
export function PickRow({
  pick,
  children,
  onPress,
}: PickRowProps): ReactElement {
  const aside =
    pick.score === undefined ? null : <ScorePill score={pick.score} />;

  return (
    <SpiritRow spirit={pick} aside={aside} onPress={onPress}>
      {children}
    </SpiritRow>
  );
}
