import {
  barcodeReadings,
  MISTYPED_BARCODE_MESSAGE,
} from "@copita/common/barcode";
import type { BarcodeScan } from "@copita/validators/scan";
import type { ReactElement } from "react";
import { z } from "zod";
import { SubmitButton } from "@/components/form/SubmitButton";
import { useTaskForm } from "@/components/form/use-task-form";
import { Sheet } from "@/components/Sheet";

const schema = z.object({
  barcode: z
    .string()
    .refine(
      (typed) => barcodeReadings(typed).length > 0,
      MISTYPED_BARCODE_MESSAGE,
    ),
});

interface TypeBarcodeSheetProps {
  onBarcode: (barcode: BarcodeScan) => void;
  onClose: () => void;
}

export function TypeBarcodeSheet({
  onBarcode,
  onClose,
}: TypeBarcodeSheetProps): ReactElement {
  const { form, submission } = useTaskForm({
    schema,
    initialValues: { barcode: "" },
    onSubmit(barcode) {
      onClose();
      onBarcode(barcode);
    },
  });

  return (
    <Sheet title="Type barcode" onClose={onClose}>
      <form.AppField name="barcode">
        {(field) => (
          <field.TextInput
            label="Barcode number"
            hint="Every digit under the bars, the outer ones too."
            inputMode="numeric"

            onSubmitEditing={submission.submit}
          />
        )}
      </form.AppField>
      <SubmitButton label="Find bottle" submission={submission} />
    </Sheet>
  );
}
