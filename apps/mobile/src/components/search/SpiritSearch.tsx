import type { SpiritSummary } from "@copita/validators/spirit";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { SearchBox } from "@/components/SearchBox";
import { layout } from "@/styles/layout";
import { SpiritResults } from "./SpiritResults";

interface SpiritSearchProps {
  initialText?: string;
  /** The next step to offer when nothing is found. */
  emptyAction?: (text: string) => ReactNode;
  onPick: (spirit: SpiritSummary) => void;
}

/** A search box over the catalog, for picking one spirit. It fills the rest of its screen. */
export function SpiritSearch({
  initialText = "",
  emptyAction,
  onPick,
}: SpiritSearchProps): ReactElement {
  const [text, setText] = useState(initialText);

  return (
    <View style={layout.fill}>
      <View style={layout.page}>
        <SearchBox label="Search spirits" text={text} onChangeText={setText} />
      </View>
      <SpiritResults text={text} emptyAction={emptyAction} onPick={onPick} />
    </View>
  );
}
