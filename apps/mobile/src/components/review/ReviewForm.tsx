import { LXR_REWARDS } from "@copita/common/lxr";
import { capitalise, formatCount } from "@copita/common/wording";
import {
  MAX_NOTE_LENGTH,
  NOTE_KINDS,
  tastingSchema,
} from "@copita/validators/review";
import type { SpiritSummary } from "@copita/validators/spirit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { z } from "zod";
import { Card } from "@/components/Card";
import { useTaskForm } from "@/components/form/use-task-form";
import { Page } from "@/components/Page";
import { Caption } from "@/components/Text";
import { useNotice } from "@/contexts/notices";
import { useDraftSaving } from "@/hooks/reviews/use-draft-saving";
import { useOpeningContent } from "@/hooks/reviews/use-opening-content";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectIsOnline } from "@/store/network";
import type { ReviewContent } from "@/store/reviews/content";
import { postReview } from "@/store/reviews/thunks";
import { PhotoInput } from "./PhotoInput";
import { PostBar } from "./PostBar";
import { RatingInput } from "./RatingInput";
import { RemovalButtons } from "./RemovalButtons";

const schema = tastingSchema.extend({
  photo: z.custom<ReviewContent["photo"]>(),
});

const PROMPTS = {
  nose: "What do you smell?",
  palate: "How does it taste and feel?",
  finish: "What lingers?",
};

export function ReviewForm({
  spirit,
}: {
  spirit: SpiritSummary;
}): ReactElement {
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const isOnline = useAppSelector(selectIsOnline);
  const initialValues = useOpeningContent(spirit.id);

  const { form, submission } = useTaskForm({
    schema,
    initialValues,
    async onSubmit(content) {
      await dispatch(postReview(spirit, content));
      if (!isOnline)
        showNotice("Your review will be posted once you are connected.");
      router.back();
    },
  });
  useDraftSaving(spirit, form);

  return (
    <>
      <Page>
        <Card title={spirit.name}>
          <form.AppField name="rating">{() => <RatingInput />}</form.AppField>
        </Card>
        <Card title="Tasting notes" aside={<Caption>Optional</Caption>}>
          {NOTE_KINDS.map((kind) => (
            <form.AppField key={kind} name={kind}>
              {(field) => (
                <field.TextInput
                  multiline
                  label={capitalise(kind)}
                  placeholder={PROMPTS[kind]}
                  hint={`${formatCount(field.state.value.length)} of ${formatCount(MAX_NOTE_LENGTH)}`}
                />
              )}
            </form.AppField>
          ))}
          <form.AppField name="photo">{() => <PhotoInput />}</form.AppField>
        </Card>
        <Card
          title="Aromas"
          aside={<Caption>Optional · {LXR_REWARDS.aromaProfile} LXR</Caption>}
        >
          <form.AppField name="aroma">
            {(field) => <field.AromaInput />}
          </form.AppField>
        </Card>
        <RemovalButtons spirit={spirit} />
      </Page>
      <PostBar form={form} submission={submission} />
    </>
  );
}
