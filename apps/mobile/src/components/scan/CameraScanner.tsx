import type { ScanMode } from "@copita/validators/scan";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ThemeProvider, useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/IconButton";
import { useDevice } from "@/contexts/device";
import { useNotice } from "@/contexts/notices";
import { useBarcodeFrames } from "@/hooks/scan/use-barcode-frames";
import type { Scanner } from "@/hooks/scan/use-scanner";
import type { Shutter } from "@/lib/device/camera";
import { layout, SPACE } from "@/styles/layout";
import { PALETTES } from "@/styles/palette";
import { AimingFrame } from "./AimingFrame";
import { BarcodeToLearn } from "./BarcodeToLearn";
import { ModeSwitch } from "./ModeSwitch";
import { ShutterBar } from "./ShutterBar";
import type { OtherWaysToScan } from "./WithoutCamera";

interface CameraScannerProps extends OtherWaysToScan {
  scanner: Scanner;
  mode: ScanMode;
  /** While a sheet is open, barcodes in view start no scan. */
  isPaused: boolean;
  onChangeMode: (mode: ScanMode) => void;
}

/** Dark in either theme. The camera runs, and its torch shines, only while the screen is in front. */
export function CameraScanner(props: CameraScannerProps): ReactElement {
  const theme = useTheme();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <ThemeProvider theme={{ ...theme, colors: PALETTES.dark }}>
      <View style={[styles.ground, { paddingTop: top }]}>
        {isFocused && <LiveCamera {...props} />}
      </View>
    </ThemeProvider>
  );
}

function LiveCamera({
  scanner,
  mode,
  isPaused,
  onChangeMode,
  ...otherWays
}: CameraScannerProps): ReactElement {
  const { Viewfinder } = useDevice().camera;
  const showNotice = useNotice();
  const shutter = useRef<Shutter>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const onFrame = useBarcodeFrames((barcode) => {
    if (!isPaused) scanner.readBarcode(barcode);
  });

  function takePhoto(): void {
    if (shutter.current) scanner.readPicture(shutter.current.takePicture());
  }

  return (
    <>
      <StatusBar style="light" />
      <Viewfinder
        ref={shutter}
        isTorchOn={isTorchOn}
        onBarcode={mode === "barcode" ? onFrame : undefined}
        onFailure={() =>
          showNotice(
            "The camera won't start. Choose a photo or type the barcode.",
          )
        }
      />
      <View style={[layout.wrappingRow, styles.top]}>
        <ModeSwitch mode={mode} onChange={onChangeMode} />
        <IconButton
          isTonal
          icon={isTorchOn ? "flashlight-off" : "flashlight"}
          label={isTorchOn ? "Turn the torch off" : "Turn the torch on"}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <BarcodeToLearn />
      <AimingFrame mode={mode} />
      <ShutterBar
        onTakePhoto={mode === "label" ? takePhoto : undefined}
        {...otherWays}
      />
    </>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: PALETTES.dark.background },
  top: { justifyContent: "center", padding: SPACE.edge },
});
