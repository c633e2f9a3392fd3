import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";
import { Loaded } from "@/components/StatusViews";
import { useOwnReviews } from "@/hooks/reviews/use-own-reviews";
import { useSpiritPage } from "@/hooks/use-spirit-page";
import { useAppSelector } from "@/store/hooks";
import { selectLatestWriting } from "@/store/reviews/selectors";
import { ReviewForm } from "./ReviewForm";

export function ReviewEditorScreen(): ReactElement {
  const { spiritId } = useLocalSearchParams<{ spiritId: string }>();
  const page = useSpiritPage(spiritId);
  // Without them, a blank form could replace a review that was written on another phone.
  const ownReviews = useOwnReviews();
  // What the member wrote stays under its own spirit, even if that has since been merged.
  const written = useAppSelector(
    (state) => selectLatestWriting(state, spiritId)?.spirit,
  );

  return (
    <Screen title="Your review">
      <Loaded query={{ ...page, data: written ?? page.spirit }}>
        {(spirit) => (
          <Loaded query={ownReviews}>
            {() => <ReviewForm spirit={spirit} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
