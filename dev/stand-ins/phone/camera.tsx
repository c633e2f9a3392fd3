import type { Symbology } from "@copita/validators/scan";
import { type ReactElement, useEffect, useImperativeHandle } from "react";
import { StyleSheet, View } from "react-native";
import { DrawnBottle } from "@/components/bottle/DrawnBottle";
import type { Access } from "@/lib/device/access";
import type { Camera, Shutter, ViewfinderProps } from "@/lib/device/camera";
import { layout } from "@/styles/layout";

type BarcodeListener = NonNullable<ViewfinderProps["onBarcode"]>;

interface StandInCamera extends Camera {
  access: Access;
  /** One frame with a barcode in view. */
  see(barcode: string, symbology?: Symbology): void;
}

/** Shows a drawn bottle. Asked for access, it grants it unless it was denied for good. */
export function createStandInCamera({
  access,
  takePicture,
}: Shutter & { access: Access }): StandInCamera {
  const listeners = new Set<BarcodeListener>();

  function Viewfinder({
    ref,
    isTorchOn,
    onBarcode,
  }: ViewfinderProps): ReactElement {
    useImperativeHandle(ref, () => ({ takePicture }));
    useEffect(() => {
      if (!onBarcode) return;
      listeners.add(onBarcode);
      return () => void listeners.delete(onBarcode);
    }, [onBarcode]);

    return (
      <View
        style={[
          StyleSheet.absoluteFill,
          layout.centred,
          { backgroundColor: isTorchOn ? "#6B563C" : "#3A2D1F" },
        ]}
      >
        <DrawnBottle
          spirit={{ name: "Copita", type: "whisky", style: null }}
          height={320}
        />
      </View>
    );
  }

  const camera: StandInCamera = {
    access,
    Viewfinder,
    checkAccess: async () => camera.access,
    async askForAccess() {
      if (camera.access === "askable") camera.access = "granted";
      return camera.access;
    },
    see: (barcode, symbology) =>
      listeners.forEach((listener) => listener(barcode, symbology)),
  };
  return camera;
}
