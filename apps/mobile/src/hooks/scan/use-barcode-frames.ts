import { barcodeReadings } from "@copita/common/barcode";
import type { BarcodeScan, Symbology } from "@copita/validators/scan";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

const OUT_OF_VIEW_MS = 2000;

/** The camera reports a barcode in every frame. This passes it on once each time it comes into view. */
export function useBarcodeFrames(
  onBarcode: (barcode: BarcodeScan) => void,
): (barcode: string, symbology?: Symbology) => void {
  const lastSeenAt = useRef(new Map<string, number>());
  useFocusEffect(useCallback(() => lastSeenAt.current.clear(), []));

  return (barcode, symbology) => {
    const isStillInView =
      Date.now() - (lastSeenAt.current.get(barcode) ?? 0) < OUT_OF_VIEW_MS;
    lastSeenAt.current.set(barcode, Date.now());

    const isMisread = barcodeReadings(barcode, symbology).length === 0;
    if (!isStillInView && !isMisread) onBarcode({ barcode, symbology });
  };
}
