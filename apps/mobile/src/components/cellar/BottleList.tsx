import type { CellarItem } from "@copita/validators/cellar";
import { type ReactElement, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { RowList } from "@/components/RowList";
import { SearchBox } from "@/components/SearchBox";
import { MessageView } from "@/components/StatusViews";
import { useBottleActions } from "@/hooks/cellar/use-bottle-actions";
import { useBottleList } from "@/hooks/cellar/use-bottle-list";
import {
  type Arrangement,
  type BottleSegment,
  ORDERS,
} from "@/lib/cellar/arrange";
import { refreshCellar } from "@/store/cellar/thunks";
import { useAppDispatch } from "@/store/hooks";
import { layout, SPACE } from "@/styles/layout";
import { ArrangeSheet } from "./ArrangeSheet";
import { BottlePromptView } from "./BottlePromptView";
import { BottleRow } from "./BottleRow";
import { CellarTotals } from "./CellarTotals";
import { EmptySegment } from "./EmptySegment";

const AT_FIRST: Arrangement = { order: ORDERS.newest, showsFinished: false };

interface BottleListProps {
  segment: BottleSegment;
  onShowCollection: () => void;
}

export function BottleList({
  segment,
  onShowCollection,
}: BottleListProps): ReactElement {
  const dispatch = useAppDispatch();
  const [text, setText] = useState("");
  const [arrangement, setArrangement] = useState(AT_FIRST);
  const [isArranging, setIsArranging] = useState(false);
  const items = useBottleList(segment, arrangement, text);
  const { perform, prompt } = useBottleActions();

  const renderItem = useCallback(
    ({ item }: { item: CellarItem }) => (
      <BottleRow item={item} onAction={perform} />
    ),
    [perform],
  );

  const header = (
    <View style={[layout.page, styles.header]}>
      <SearchBox
        label="Search your cellar"
        text={text}
        onChangeText={setText}
        trailing={
          <IconButton
            icon="tune-variant"
            label="Sort and filter"
            onPress={() => setIsArranging(true)}
          />
        }
      />
      {items.length > 0 && <CellarTotals segment={segment} items={items} />}
    </View>
  );

  const empty = text ? (
    <MessageView
      icon="magnify"
      title="No bottle matches"
      message="Try a name, a type, a shelf or a word from your note."
    />
  ) : (
    <EmptySegment
      segment={segment}
      onShowCollection={onShowCollection}
      onShowFinished={() =>
        setArrangement({ ...arrangement, showsFinished: true })
      }
    />
  );

  return (
    <>
      <RowList
        // Each segment starts at its top.
        key={segment}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        ListHeaderComponent={items.length > 0 || text ? header : null}
        ListEmptyComponent={empty}
        onRefresh={() => dispatch(refreshCellar())}
      />
      {prompt && <BottlePromptView prompt={prompt} />}
      {isArranging && (
        <ArrangeSheet
          arrangement={arrangement}
          offersFinished={segment === "collection"}
          onChange={setArrangement}
          onClose={() => setIsArranging(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: SPACE.md } });
