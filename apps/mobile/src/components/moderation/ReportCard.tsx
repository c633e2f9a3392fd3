import { countOf } from "@copita/common/wording";
import type { ReportedCase } from "@copita/validators/moderation";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { CardFrame } from "@/components/Card";
import { MemberButton } from "@/components/member/MemberLine";
import { ReviewOfSpirit } from "@/components/review/ReviewOfSpirit";
import { REASON_LABELS } from "@/components/safety/reasons";
import { formatDay } from "@/lib/days";
import { contentOf } from "@/store/reviews/content";
import { ReportRulings } from "./ReportRulings";

export function ReportCard({
  reported,
}: {
  reported: ReportedCase;
}): ReactElement {
  const { review, member } = reported;

  return (
    <CardFrame>
      <Banner icon="flag-outline" message={summarise(reported)} />
      {review && (
        <ReviewOfSpirit
          spirit={review.spirit}
          content={contentOf(review)}
          caption={
            review.state === "hidden"
              ? "Hidden until you decide"
              : "Still shown"
          }
          action={null}
        />
      )}
      <MemberButton member={member} />
      <ReportRulings reported={reported} />
    </CardFrame>
  );
}

function summarise({ reasons, firstReportedAt }: ReportedCase): string {
  const labels = [...new Set(reasons)].map((reason) => REASON_LABELS[reason]);
  return `${countOf(reasons.length, "report")} since ${formatDay(firstReportedAt)}: ${labels.join("; ")}`;
}
