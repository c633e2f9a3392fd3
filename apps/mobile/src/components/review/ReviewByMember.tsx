import type { SpiritReview } from "@copita/validators/review";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Avatar } from "@/components/member/Avatar";
import { formatDay } from "@/lib/days";
import { contentOf } from "@/store/reviews/content";
import { ReportReviewButton } from "./ReportReviewButton";
import { ReviewEntry } from "./ReviewEntry";

export function ReviewByMember({
  review,
}: {
  review: SpiritReview;
}): ReactElement {
  const { author } = review;

  return (
    <ReviewEntry
      picture={<Avatar member={author} />}
      title={author?.displayName ?? "Former member"}
      caption={formatDay(review.createdAt)}
      content={contentOf(review)}
      action={<ReportReviewButton review={review} />}
      onPressTitle={
        author ? () => router.navigate(`/member/${author.id}`) : undefined
      }
    />
  );
}
