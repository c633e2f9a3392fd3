import { RATING } from "@copita/validators/review";
import type { ReactElement } from "react";
import { problemWith, useFieldContext } from "@/components/form/contexts";
import { Labelled } from "@/components/form/Labelled";
import { StarsInput } from "./Stars";

export function RatingInput(): ReactElement {
  const field = useFieldContext<number>();
  const rating = field.state.value;

  return (
    <Labelled
      label={rating ? `Rating: ${rating} of ${RATING.max}` : "Rating"}
      hint="Tap a star again for a half."
      problem={problemWith(field)}
    >
      <StarsInput rating={rating} onChange={field.handleChange} />
    </Labelled>
  );
}
