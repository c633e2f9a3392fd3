import type { SpiritSummary } from "@copita/validators/spirit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { BottleTile } from "@/components/bottle/BottleTile";
import { ReviewEntry, type ReviewEntryProps } from "./ReviewEntry";

interface ReviewOfSpiritProps extends Pick<
  ReviewEntryProps,
  "caption" | "content" | "action"
> {
  spirit: SpiritSummary;
}

export function ReviewOfSpirit({
  spirit,
  ...props
}: ReviewOfSpiritProps): ReactElement {
  return (
    <ReviewEntry
      picture={<BottleTile spirit={spirit} />}
      title={spirit.name}
      onPressTitle={() => router.navigate(`/spirit/${spirit.id}`)}
      {...props}
    />
  );
}
