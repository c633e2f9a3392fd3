import { fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";
import { PhoneViewfinder } from "@/lib/device/PhoneViewfinder";

const PICTURE = { uri: "file:///label.jpg", width: 3000, height: 4000 };

jest.spyOn(CameraView.prototype, "takePictureAsync").mockResolvedValue(PICTURE);

function showViewfinder(props = {}) {
  const shutter = createRef();
  render(<PhoneViewfinder ref={shutter} isTorchOn={false} {...props} />);
  return { shutter, camera: screen.UNSAFE_getByType(CameraView) };
}

test("no picture is taken while the camera is starting", async () => {
  const { shutter } = showViewfinder();

  expect(await shutter.current.takePicture()).toBeNull();
});

test("a picture is taken once the camera is ready", async () => {
  const { shutter, camera } = showViewfinder();

  fireEvent(camera, "cameraReady");

  expect(await shutter.current.takePicture()).toBe(PICTURE);
});

test("a barcode is reported with its symbology", () => {
  const onBarcode = jest.fn();
  const { camera } = showViewfinder({ onBarcode });

  fireEvent(camera, "barcodeScanned", { data: "01234565", type: "upc_e" });

  expect(onBarcode).toHaveBeenCalledWith("01234565", "upc_e");
});

test("the camera looks for no barcode while nothing listens", () => {
  showViewfinder();

  expect(screen.root).toHaveProp("barcodeScannerEnabled", false);
});
