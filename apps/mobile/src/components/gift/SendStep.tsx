import {
  giftNoteSchema,
  MAX_GIFT_MESSAGE_LENGTH,
  type Recipient,
} from "@copita/validators/gift";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { CardFrame } from "@/components/Card";
import { DiscardGuard } from "@/components/form/DiscardGuard";
import { SubmitButton } from "@/components/form/SubmitButton";
import { useTaskForm } from "@/components/form/use-task-form";
import { MemberLine } from "@/components/member/MemberLine";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Page } from "@/components/Page";
import { Loaded } from "@/components/StatusViews";
import { Caption } from "@/components/Text";
import { useNotice } from "@/contexts/notices";
import { useGiftSending } from "@/hooks/gifts/use-gift-sending";
import { useGiftPickQuery } from "@/lib/api/gift-recipients";
import { describeLevel } from "@/lib/cellar/wording";
import { selectCellarItem } from "@/store/cellar/selectors";
import { useAppSelector } from "@/store/hooks";
import { selectUnit } from "@/store/settings";
import { layout } from "@/styles/layout";
import { type BottleChoice, PickRow } from "./PickRow";

interface SendStepProps {
  recipient: Recipient;
  choice: BottleChoice;
  onChangeBottle: () => void;
  onSent: () => void;
}

export function SendStep({
  recipient,
  choice: { spiritId, cellarItemId },
  onChangeBottle,
  onSent,
}: SendStepProps): ReactElement {
  const showNotice = useNotice();
  const sendGift = useGiftSending();
  const unit = useAppSelector(selectUnit);
  const bottle = useAppSelector((state) =>
    cellarItemId ? selectCellarItem(state, cellarItemId) : undefined,
  );
  const query = useGiftPickQuery({ id: recipient.id, spiritId });
  const { form, submission } = useTaskForm({
    schema: giftNoteSchema,
    initialValues: { message: "" },
    async onSubmit({ message }) {
      await sendGift({
        toUserId: recipient.id,
        spiritId,
        sourceCellarItemId: cellarItemId,
        message,
      });
      showNotice(`Gift sent to ${recipient.displayName}.`);
      onSent();
    },
  });

  return (
    <Loaded query={query}>
      {(pick) => (
        <>
          <OfflineBanner />
          <Page>
            <CardFrame>
              <MemberLine
                lead="To"
                member={recipient}
                detail={
                  cellarItemId
                    ? "It leaves your cellar once they accept"
                    : "Your own cellar stays as it is"
                }
              />
              <PickRow pick={pick} onPress={onChangeBottle}>
                {bottle && <Caption>{describeLevel(bottle, unit)}</Caption>}
              </PickRow>
              <Button
                kind="plain"
                label="Choose another bottle"
                onPress={onChangeBottle}
              />
            </CardFrame>
            <form.AppField name="message">
              {(field) => (
                <field.TextInput
                  label="Message"
                  hint={`Optional · ${field.state.value.length} of ${MAX_GIFT_MESSAGE_LENGTH}`}
                  multiline
                />
              )}
            </form.AppField>
            <SubmitButton label="Send gift" submission={submission} />
            <Caption style={layout.centredText}>
              A gift is a record between members. Copita sells and ships
              nothing.
            </Caption>
          </Page>
          <DiscardGuard submission={submission} />
        </>
      )}
    </Loaded>
  );
}
