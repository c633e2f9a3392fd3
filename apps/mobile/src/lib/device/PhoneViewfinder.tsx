import { SYMBOLOGIES } from "@copita/validators/scan";
import { type BarcodeScanningResult, CameraView } from "expo-camera";
import {
  type ReactElement,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { StyleSheet } from "react-native";
import type { ViewfinderProps } from "./camera";

const SCANNER_SETTINGS = { barcodeTypes: [...SYMBOLOGIES] };

export function PhoneViewfinder({
  ref,
  isTorchOn,
  onBarcode,
  onFailure,
}: ViewfinderProps): ReactElement {
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      // Asked any sooner, iOS throws and Android never answers.
      if (!isReady || !camera.current) return null;
      return camera.current.takePictureAsync({ quality: 0.9 });
    },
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
      onCameraReady={() => setIsReady(true)}
      onMountError={onFailure}
      onBarcodeScanned={onBarcode && reportBarcode}
    />
  );
}
