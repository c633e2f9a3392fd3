import { userSchema } from "@copita/validators/user";
import type { ReactElement } from "react";
import { Card, CardFrame } from "@/components/Card";
import { DiscardGuard } from "@/components/form/DiscardGuard";
import { SubmitButton } from "@/components/form/SubmitButton";
import { useTaskForm } from "@/components/form/use-task-form";
import { Text } from "@/components/Text";
import { selectUser } from "@/store/account/slice";
import { changeUser } from "@/store/account/thunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { TasteSharingRow } from "./TasteSharingRow";

const schema = userSchema.pick({ taste: true, shareTaste: true });

export function TasteForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);

  const { form, submission } = useTaskForm({
    schema,
    initialValues: {
      taste: user?.taste ?? {},
      shareTaste: user?.shareTaste ?? false,
    },
    async onSubmit(changes) {
      await dispatch(changeUser(changes));
      onSaved();
    },
  });

  return (
    <>
      <Text colour="onSurfaceVariant">
        How much do you enjoy each aroma, from 0 to 5? Every bottle then shows
        how well it matches you.
      </Text>
      <Card>
        <form.AppField name="taste">
          {(field) => <field.AromaInput />}
        </form.AppField>
      </Card>
      <CardFrame>
        <form.AppField name="shareTaste">
          {(field) => (
            <TasteSharingRow
              isOn={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
      </CardFrame>
      <SubmitButton label="Save my taste" submission={submission} />
      <DiscardGuard submission={submission} />
    </>
  );
}
