import { router } from "expo-router";
import type { ReactElement } from "react";
import { IconButton } from "@/components/IconButton";
import { Avatar } from "@/components/member/Avatar";
import { formatDay } from "@/lib/days";
import { selectUser } from "@/store/account/slice";
import { useAppSelector } from "@/store/hooks";
import type { MyReview } from "@/store/reviews/selectors";
import { ReviewEntry } from "./ReviewEntry";
import { ReviewOfSpirit } from "./ReviewOfSpirit";

const STATUS_WORDS = {
  draft: "Draft. Only you can see it.",
  waiting: "Waiting to be sent",
  reported: "Reported, and hidden until a moderator decides",
  removed: "Removed by a moderator. Only you can see it.",
};

/** On the spirit's own page. */
export function YourReview({ review }: { review: MyReview }): ReactElement {
  const user = useAppSelector(selectUser);

  return (
    <ReviewEntry
      picture={<Avatar member={user} />}
      title={review.status === "draft" ? "Your draft" : "Your review"}
      caption={captionOf(review)}
      content={review.content}
      action={<ReviseButton review={review} />}
    />
  );
}

/** Among the member's reviews of other spirits. */
export function MyReviewRow({ review }: { review: MyReview }): ReactElement {
  return (
    <ReviewOfSpirit
      spirit={review.spirit}
      caption={captionOf(review)}
      content={review.content}
      action={<ReviseButton review={review} />}
    />
  );
}

function ReviseButton({
  review: { spirit },
}: {
  review: MyReview;
}): ReactElement {
  return (
    <IconButton
      icon="pencil-outline"
      label={`Edit your review of ${spirit.name}`}
      onPress={() => router.navigate(`/review/${spirit.id}`)}
    />
  );
}

function captionOf({ status, updatedAt }: MyReview): string {
  return status === "posted" ? formatDay(updatedAt) : STATUS_WORDS[status];
}
