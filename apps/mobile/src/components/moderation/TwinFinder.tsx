import type { SpiritSummary } from "@copita/validators/spirit";
import { skipToken } from "@reduxjs/toolkit/query";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { SearchBox } from "@/components/SearchBox";
import { SpiritRow } from "@/components/spirit/SpiritRow";
import { Loaded } from "@/components/StatusViews";
import { Caption } from "@/components/Text";
import { useDebounced } from "@/hooks/use-debounced";
import { useSpiritsInfiniteQuery } from "@/lib/api/catalog";
import { layout } from "@/styles/layout";

const ROWS_SHOWN = 5;

interface TwinFinderProps {
  title: string;
  spirit: SpiritSummary;
  /** Shown until the moderator searches. */
  likely: SpiritSummary[];
  onPick: (twin: SpiritSummary) => void;
}

export function TwinFinder({
  title,
  spirit,
  likely,
  onPick,
}: TwinFinderProps): ReactElement {
  const [text, setText] = useState("");
  const q = useDebounced(text.trim());
  const search = useSpiritsInfiniteQuery(q ? { q } : skipToken);

  function rowsOf(found: SpiritSummary[] = []): ReactElement {
    const others = found
      .filter(({ id }) => id !== spirit.id)
      .slice(0, ROWS_SHOWN);
    if (others.length === 0)
      return <Caption>Nothing else in the catalog looks like it.</Caption>;

    return (
      <View style={layout.edgeToEdge}>
        {others.map((other) => (
          <SpiritRow
            key={other.id}
            spirit={other}
            aside={null}
            onPress={onPick}
          />
        ))}
      </View>
    );
  }

  return (
    <Card title={title}>
      <SearchBox
        label="Search the catalog"
        text={text}
        onChangeText={setText}
      />
      {q ? (
        <Loaded query={search}>{({ pages }) => rowsOf(pages[0]?.items)}</Loaded>
      ) : (
        rowsOf(likely)
      )}
    </Card>
  );
}
