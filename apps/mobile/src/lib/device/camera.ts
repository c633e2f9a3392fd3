import type { Symbology } from "@copita/validators/scan";
import { Camera as ExpoCamera } from "expo-camera";
import type { ComponentType, Ref } from "react";
import { type Access, toAccess } from "./access";
import type { Picture } from "./photos";
import { PhoneViewfinder } from "./PhoneViewfinder";

export interface Shutter {
  /** Null while the camera is still starting. */
  takePicture(): Promise<Picture | null>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  isTorchOn: boolean;
  /** Called for every frame that shows a barcode. Left out, none is looked for. */
  onBarcode?: (barcode: string, symbology?: Symbology) => void;
  /** The camera did not start, as when another app holds it. */
  onFailure: () => void;
}

export interface Camera {
  checkAccess(): Promise<Access>;
  askForAccess(): Promise<Access>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export const phoneCamera: Camera = {
  checkAccess: () => ExpoCamera.getCameraPermissionsAsync().then(toAccess),
  askForAccess: () => ExpoCamera.requestCameraPermissionsAsync().then(toAccess),
  Viewfinder: PhoneViewfinder,
};
