import type { SpiritSort } from "@copita/validators/catalog";
import { type ReactElement, useState } from "react";
import { type Choice, ChoiceSheet } from "@/components/ChoiceSheet";
import { IconButton } from "@/components/IconButton";

const SORTS: Choice<SpiritSort>[] = [
  { value: "popularity", label: "Best known" },
  { value: "match", label: "Best match" },
  { value: "rating", label: "Top rated" },
  { value: "name", label: "Name, A to Z" },
];

interface SortButtonProps {
  sort: SpiritSort;
  onChoose: (sort: SpiritSort) => void;
}

export function SortButton({ sort, onChoose }: SortButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="swap-vertical"
        label="Sort"
        isTonal={sort !== "popularity"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title="Sort by"
          choices={SORTS}
          chosen={sort}
          onChoose={onChoose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
