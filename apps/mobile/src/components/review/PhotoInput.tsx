import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { useFieldContext } from "@/components/form/contexts";
import { FramedPhoto } from "@/components/FramedPhoto";
import { useAttempt } from "@/hooks/use-attempt";
import { useAppDispatch } from "@/store/hooks";
import type { ReviewContent } from "@/store/reviews/content";
import { chooseReviewPhoto } from "@/store/reviews/photos";

export function PhotoInput(): ReactElement {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const field = useFieldContext<ReviewContent["photo"]>();
  const photo = field.state.value;

  async function choose(): Promise<void> {
    const file = await dispatch(chooseReviewPhoto());
    if (file) field.handleChange({ file });
  }

  if (!photo.file && !photo.url)
    return (
      <Button
        kind="outlined"
        icon="image-plus"
        label="Add a photo"
        onPress={() => attempt(choose)}
      />
    );

  return (
    <>
      <FramedPhoto label="The review's photo" {...photo} />
      <Button
        kind="plain"
        label="Remove photo"
        onPress={() => field.handleChange({})}
      />
    </>
  );
}
