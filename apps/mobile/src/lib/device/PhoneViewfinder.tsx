import { SYMBOLOGIES } from "@copita/validators/scan";
import { type BarcodeScanningResult, CameraView } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import type { ViewfinderProps } from "./camera";

const SCANNER_SETTINGS = { barcodeTypes: [...SYMBOLOGIES] };

export function PhoneViewfinder({
  ref,
  isTorchOn,
  onBarcode,
}: ViewfinderProps): ReactElement {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    takePicture: async () =>
      (await camera.current?.takePictureAsync({ quality: 0.9 })) ?? null,
  }));

  function reportBarcode({ data, type }: BarcodeScanningResult): void {
    onBarcode?.(
      data,
      SYMBOLOGIES.find((symbology) => symbology === type),
    );
  }

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      animateShutter={false}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={onBarcode && reportBarcode}
    />
  );
}
