import type { Symbology } from "@copita/validators/scan";
import { Camera as ExpoCamera, type PermissionResponse } from "expo-camera";
import type { ComponentType, Ref } from "react";
import type { Picture } from "./photos";
import { PhoneViewfinder } from "./PhoneViewfinder";

/** "askable" includes a refusal that the system will still ask about again. */
export type CameraAccess = "granted" | "askable" | "denied";

export interface Shutter {
  takePicture(): Promise<Picture | null>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  isTorchOn: boolean;
  /** Called for every frame that shows a barcode. Left out, none is looked for. */
  onBarcode?: (barcode: string, symbology?: Symbology) => void;
}

export interface Camera {
  checkAccess(): Promise<CameraAccess>;
  askForAccess(): Promise<CameraAccess>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

function toAccess({ granted, canAskAgain }: PermissionResponse): CameraAccess {
  if (granted) return "granted";
  return canAskAgain ? "askable" : "denied";
}

export const phoneCamera: Camera = {
  checkAccess: () => ExpoCamera.getCameraPermissionsAsync().then(toAccess),
  askForAccess: () => ExpoCamera.requestCameraPermissionsAsync().then(toAccess),
  Viewfinder: PhoneViewfinder,
};
