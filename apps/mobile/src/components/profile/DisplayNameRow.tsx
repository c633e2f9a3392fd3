import { displayNameSchema } from "@copita/validators/user";
import { type ReactElement, useState } from "react";
import { z } from "zod";
import { SubmitButton } from "@/components/form/SubmitButton";
import { useTaskForm } from "@/components/form/use-task-form";
import { MenuRow } from "@/components/MenuRow";
import { Sheet } from "@/components/Sheet";
import { changeUser } from "@/store/account/thunks";
import { useAppDispatch } from "@/store/hooks";

const schema = z.object({ displayName: displayNameSchema });

export function DisplayNameRow({
  displayName,
}: {
  displayName: string;
}): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const close = (): void => setIsEditing(false);

  return (
    <>
      <MenuRow
        icon="account-outline"
        label="Display name"
        detail={displayName}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Sheet title="Change your name" onClose={close}>
          <NameForm displayName={displayName} onSaved={close} />
        </Sheet>
      )}
    </>
  );
}

interface NameFormProps {
  displayName: string;
  onSaved: () => void;
}

function NameForm({ displayName, onSaved }: NameFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const { form, submission } = useTaskForm({
    schema,
    initialValues: { displayName },
    async onSubmit(changes) {
      await dispatch(changeUser(changes));
      onSaved();
    },
  });

  return (
    <>
      <form.AppField name="displayName">
        {(field) => (
          <field.TextInput
            label="Display name"
            hint="Shown with your reviews and gifts."
            autoCapitalize="words"
            autoComplete="nickname"
            enterKeyHint="done"
            onSubmitEditing={submission.submit}
          />
        )}
      </form.AppField>
      <SubmitButton label="Save" submission={submission} />
    </>
  );
}
