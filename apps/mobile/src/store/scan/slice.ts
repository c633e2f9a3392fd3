import { sureCandidate } from "@copita/common/candidates";
import type { ScanResult } from "@copita/validators/scan";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface Scan extends ScanResult {
  /** Only a label scan has one. */
  photoUrl?: string;
}

interface ScanState {
  /** Kept while the member searches, suggests or doubts, since each of those finishes it. */
  latest: Scan | null;
  isSheetOpen: boolean;
  /** An unknown barcode that waits for a label scan to say which bottle it is on. */
  barcodeToLearn: string | null;
}

const initialState: ScanState = {
  latest: null,
  isSheetOpen: false,
  barcodeToLearn: null,
};

export const scanSlice = createSlice({
  name: "scan",
  initialState,
  reducers: {
    scanAnswered(state, { payload }: PayloadAction<Scan>) {
      state.latest = {
        ...payload,
        unknownBarcode: state.barcodeToLearn ?? payload.unknownBarcode,
      };
      // A barcode is only learned from a bottle that the member has picked themselves.
      state.isSheetOpen =
        state.barcodeToLearn !== null || !sureCandidate(payload.candidates);
    },
    sureMatchDoubted(state) {
      state.latest?.candidates.shift();
      state.isSheetOpen = true;
    },
    candidatesRejected(state) {
      if (state.latest) state.latest.candidates = [];
    },
    labelScanChosen(state) {
      state.barcodeToLearn = state.latest?.unknownBarcode ?? null;
      state.isSheetOpen = false;
    },
    sheetClosed(state) {
      state.isSheetOpen = false;
    },
    scanEnded: () => initialState,
  },
  selectors: {
    selectLatestScan: ({ latest }) => latest,
    selectScanInSheet: ({ latest, isSheetOpen }) =>
      isSheetOpen ? latest : null,
    selectBarcodeToLearn: ({ barcodeToLearn }) => barcodeToLearn,
  },
});

export const {
  scanAnswered,
  sureMatchDoubted,
  candidatesRejected,
  labelScanChosen,
  sheetClosed,
  scanEnded,
} = scanSlice.actions;
export const { selectLatestScan, selectScanInSheet, selectBarcodeToLearn } =
  scanSlice.selectors;
