import type { Review } from "@copita/validators/review";
import { type ReactElement, useState } from "react";
import { IconButton } from "@/components/IconButton";
import { ReportSheet } from "@/components/safety/ReportSheet";
import { useReportReviewMutation } from "@/lib/api/reviews";
import { selectUser } from "@/store/account/slice";
import { useAppSelector } from "@/store/hooks";

export function ReportReviewButton({
  review,
}: {
  review: Review;
}): ReactElement | null {
  const user = useAppSelector(selectUser);
  const [report] = useReportReviewMutation();
  // The id, because a list may hand this row another review while the sheet is open.
  const [reportedId, setReportedId] = useState<string | null>(null);

  if (review.userId === user?.id) return null;
  return (
    <>
      <IconButton
        icon="flag-outline"
        label="Report this review"
        onPress={() => setReportedId(review.id)}
      />
      {reportedId !== null && (
        <ReportSheet
          title="Report this review for"
          onReport={(reason) => report({ id: reportedId, reason }).unwrap()}
          onClose={() => setReportedId(null)}
        />
      )}
    </>
  );
}
