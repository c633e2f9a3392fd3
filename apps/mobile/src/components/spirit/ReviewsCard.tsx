import type { SpiritPage } from "@copita/validators/spirit-page";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { CardFrame } from "@/components/Card";
import { YourReview } from "@/components/review/MyReviewEntries";
import { ReviewByMember } from "@/components/review/ReviewByMember";
import { Heading, Text } from "@/components/Text";
import { selectUser } from "@/store/account/slice";
import { useAppSelector } from "@/store/hooks";
import { selectMyReview } from "@/store/reviews/selectors";
import { selectDraft } from "@/store/reviews/slice";
import { layout } from "@/styles/layout";
import { RatingSpread } from "./RatingSpread";

export function ReviewsCard({ page }: { page: SpiritPage }): ReactElement {
  const user = useAppSelector(selectUser);
  const draft = useAppSelector((state) => selectDraft(state, page.id));
  // From the phone rather than the page, so that it shows before the server has it.
  const mine = useAppSelector((state) => selectMyReview(state, page.id));
  const others = page.reviews.items.filter(({ userId }) => userId !== user?.id);

  return (
    <CardFrame>
      <View style={layout.page}>
        <Heading>Reviews</Heading>
        <RatingSpread page={page} />
        {page.ratingCount === 0 && !mine && (
          <Text>Tasted it? Be the first to say what it is like.</Text>
        )}
        {!mine && !draft && (
          <Button
            kind="tonal"
            label="Write a review"
            onPress={() => router.navigate(`/review/${page.id}`)}
          />
        )}
      </View>
      {draft && <YourReview review={{ ...draft, status: "draft" }} />}
      {mine && <YourReview review={mine} />}
      {others.map((review) => (
        <ReviewByMember key={review.id} review={review} />
      ))}
      {page.reviews.nextCursor !== null && (
        <View style={layout.page}>
          <Button
            kind="outlined"
            label="See all reviews"
            onPress={() => router.navigate(`/spirit/${page.id}/reviews`)}
          />
        </View>
      )}
    </CardFrame>
  );
}
