import { router } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { Button } from "@/components/Button";
import { RowList } from "@/components/RowList";
import { Screen } from "@/components/Screen";
import { Loaded, MessageView } from "@/components/StatusViews";
import { useOwnReviews } from "@/hooks/reviews/use-own-reviews";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectDrafts, selectMyReviews } from "@/store/reviews/selectors";
import { refreshOwnReviews } from "@/store/reviews/thunks";
import { MyReviewRow } from "./MyReviewEntries";

export function MyReviewsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const ownReviews = useOwnReviews();
  const drafts = useAppSelector(selectDrafts);
  const reviews = useAppSelector(selectMyReviews);
  const rows = useMemo(() => [...drafts, ...reviews], [drafts, reviews]);

  return (
    <Screen title="My reviews">
      <RowList
        data={rows}
        keyExtractor={({ spirit, status }) => `${status} ${spirit.id}`}
        renderItem={({ item }) => <MyReviewRow review={item} />}
        onRefresh={() => dispatch(refreshOwnReviews())}
        ListEmptyComponent={
          <Loaded query={ownReviews}>{() => <NoReviews />}</Loaded>
        }
      />
    </Screen>
  );
}

function NoReviews(): ReactElement {
  return (
    <MessageView
      icon="pencil-outline"
      title="No reviews yet"
      message="Open a bottle that you have tasted, and tap Review."
    >
      <Button label="Find a bottle" onPress={() => router.navigate("/")} />
    </MessageView>
  );
}
