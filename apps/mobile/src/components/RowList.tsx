import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { useBottomRoom } from "@/hooks/use-bottom-room";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";

// By default FlashList holds the visible rows still, which hides a row that is added above them.
const FOLLOW_THE_DATA = { disabled: true };

interface RowListProps<Row> extends Omit<FlashListProps<Row>, "onRefresh"> {
  ref?: Ref<FlashListRef<Row>>;
  /** Offers pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A recycling list that fills the rest of its screen. */
export function RowList<Row>({
  onRefresh,
  ...props
}: RowListProps<Row>): ReactElement {
  const pull = usePullToRefresh(async () => onRefresh?.());
  const bottomRoom = useBottomRoom();

  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_THE_DATA}
      contentContainerStyle={{ paddingBottom: bottomRoom }}
      {...(onRefresh && pull)}
      {...props}
    />
  );
}
