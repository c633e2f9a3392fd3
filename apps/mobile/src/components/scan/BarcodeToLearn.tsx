import { printedBarcode } from "@copita/common/barcode";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { IconButton } from "@/components/IconButton";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { scanEnded, selectBarcodeToLearn } from "@/store/scan/slice";

export function BarcodeToLearn(): ReactElement | null {
  const dispatch = useAppDispatch();
  const barcode = useAppSelector(selectBarcodeToLearn);
  if (!barcode) return null;

  return (
    <Banner
      icon="barcode"
      message={`Scan the label of the bottle with barcode ${printedBarcode(barcode)}.`}
      action={
        <IconButton
          icon="close"
          label="Forget this barcode"
          onPress={() => dispatch(scanEnded())}
        />
      }
    />
  );
}
