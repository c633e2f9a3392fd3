import type { List } from "@copita/validators/page";
import type { ListRenderItem } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { RowList } from "./RowList";
import { Loaded } from "./StatusViews";

interface ListQuery<Row> {
  data?: List<Row>;
  error?: unknown;
  isFetching: boolean;
  refetch: () => { unwrap: () => Promise<unknown> };
}

interface LoadedRowsProps<Row> {
  query: ListQuery<Row>;
  renderItem: ListRenderItem<Row>;
  /** Shown when the list has loaded and has no rows. */
  empty: ReactElement;
}

/** A list that the server sends whole. One that it pages takes `PagedRows`. */
export function LoadedRows<Row extends { id: string }>({
  query,
  renderItem,
  empty,
}: LoadedRowsProps<Row>): ReactElement {
  return (
    <Loaded query={query}>
      {({ items }) => (
        <RowList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={renderItem}
          onRefresh={() => query.refetch().unwrap()}
          ListEmptyComponent={empty}
        />
      )}
    </Loaded>
  );
}
