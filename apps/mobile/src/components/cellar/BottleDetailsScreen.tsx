import type { CellarItem } from "@copita/validators/cellar";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { Card } from "@/components/Card";
import { DiscardGuard } from "@/components/form/DiscardGuard";
import { SubmitButton } from "@/components/form/SubmitButton";
import { useTaskForm } from "@/components/form/use-task-form";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import {
  changedDetails,
  toTyped,
  typedDetailsSchema,
} from "@/lib/cellar/details-form";
import { editBottle } from "@/store/cellar/thunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectUnit } from "@/store/settings";
import { RoutedBottle } from "./RoutedBottle";

export function BottleDetailsScreen(): ReactElement {
  return (
    <Screen title="Edit details">
      <RoutedBottle>{(item) => <DetailsForm item={item} />}</RoutedBottle>
    </Screen>
  );
}

function DetailsForm({ item }: { item: CellarItem }): ReactElement {
  const dispatch = useAppDispatch();
  const unit = useAppSelector(selectUnit);
  // What another phone changes meanwhile must not count as the member's edit.
  const [asOpened] = useState(item);

  const { form, submission } = useTaskForm({
    schema: typedDetailsSchema(unit),
    initialValues: toTyped(asOpened, unit),
    async onSubmit(details) {
      const changes = changedDetails(asOpened, details);
      if (Object.keys(changes).length > 0)
        await dispatch(editBottle(item, changes));
      router.back();
    },
  });

  return (
    <Page>
      <Card title={item.spirit.name}>
        {!item.isReserved && (
          <form.AppField name="bottleMl">
            {(field) => (
              <field.TextInput label="Bottle size in ml" inputMode="numeric" />
            )}
          </form.AppField>
        )}
        <form.AppField name="pourMl">
          {(field) => (
            <field.TextInput
              label={`Pour size in ${unit}`}
              hint="Sets how many pours are left."
              inputMode="decimal"
            />
          )}
        </form.AppField>
      </Card>
      <Card title="Only you see these">
        <form.AppField name="price">
          {(field) => (
            <field.TextInput
              label="Price"
              hint="Use one currency for all your bottles."
              inputMode="decimal"
            />
          )}
        </form.AppField>
        <form.AppField name="purchaseDate">
          {(field) => <field.DayInput label="Purchase date" />}
        </form.AppField>
        <form.AppField name="shelf">
          {(field) => <field.TextInput label="Shelf" />}
        </form.AppField>
        <form.AppField name="note">
          {(field) => <field.TextInput label="Note" multiline />}
        </form.AppField>
      </Card>
      <SubmitButton label="Save" submission={submission} />
      <DiscardGuard submission={submission} />
    </Page>
  );
}
