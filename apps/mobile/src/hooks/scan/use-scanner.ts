import type { BarcodeScan } from "@copita/validators/scan";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { useStore } from "react-redux";
import { useNotice } from "@/contexts/notices";
import { toFailure } from "@/lib/api/failure";
import type { Picture } from "@/lib/device/photos";
import { useAppDispatch } from "@/store/hooks";
import type { RootState } from "@/store/root-reducer";
import { type Scan, scanAnswered, selectScanInSheet } from "@/store/scan/slice";
import { scanBarcode, scanPicture } from "@/store/scan/thunks";

type Reading = (signal: AbortSignal) => Promise<Scan | null>;

export interface Scanner {
  isReading: boolean;
  readBarcode(barcode: BarcodeScan): void;
  readPicture(picture: Promise<Picture | null>): void;
  cancel(): void;
}

/** Runs one scan at a time. A sure match opens its page; anything else is left for the sheet. */
export function useScanner(): Scanner {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const showNotice = useNotice();
  const inFlight = useRef<AbortController | null>(null);
  const [isReading, setIsReading] = useState(false);

  // Does not wait for the reading: on Android, a camera that closes mid-picture never answers.
  const stop = useCallback(() => {
    inFlight.current?.abort();
    inFlight.current = null;
    setIsReading(false);
  }, []);
  // An answer that arrived after the member has left would pull them back.
  useFocusEffect(useCallback(() => stop, [stop]));

  async function run(reading: Reading): Promise<void> {
    if (inFlight.current) return;
    inFlight.current = new AbortController();
    const { signal } = inFlight.current;
    setIsReading(true);
    try {
      const scan = await reading(signal);
      if (scan && !signal.aborted) show(scan);
    } catch (error) {
      if (!signal.aborted)
        showNotice(toFailure(error).message, {
          label: "Try again",
          onPress: () => run(reading),
        });
    }
    if (!signal.aborted) stop();
  }

  function show(scan: Scan): void {
    dispatch(scanAnswered(scan));
    const [best] = scan.candidates;
    if (!best || selectScanInSheet(store.getState())) return;
    router.navigate({
      pathname: "/spirit/[id]",
      params: {
        id: best.spirit.id,
        bottleMl: best.bottleMl,
        scanId: scan.scanId,
      },
    });
  }

  return {
    isReading,
    readBarcode: (barcode) =>
      run((signal) => dispatch(scanBarcode(barcode, signal))),
    readPicture: (taking) =>
      run((signal) =>
        taking.then(
          (picture) => picture && dispatch(scanPicture(picture, signal)),
        ),
      ),
    cancel: stop,
  };
}
