import type { ScanMode } from "@copita/validators/scan";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { TabScreen } from "@/components/Screen";
import { SpiritSearch } from "@/components/search/SpiritSearch";
import { useDevice } from "@/contexts/device";
import { useCameraAccess } from "@/hooks/scan/use-camera-access";
import { useScanner } from "@/hooks/scan/use-scanner";
import { useAttempt } from "@/hooks/use-attempt";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectIsOnline } from "@/store/network";
import { labelScanChosen, selectScanInSheet } from "@/store/scan/slice";
import { CameraScanner } from "./CameraScanner";
import { CandidatesSheet } from "./CandidatesSheet";
import { NoMatchSheet } from "./NoMatchSheet";
import { ReadingProgress } from "./ReadingProgress";
import { TypeBarcodeSheet } from "./TypeBarcodeSheet";
import { WithoutCamera } from "./WithoutCamera";

export function ScanScreen(): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) return <OnlineScan />;

  return (
    <TabScreen title="Scan">
      <SpiritSearch onPick={({ id }) => router.navigate(`/spirit/${id}`)} />
    </TabScreen>
  );
}

function OnlineScan(): ReactElement | null {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const { photos } = useDevice();
  const { access, ask } = useCameraAccess();
  const scanner = useScanner();
  const scan = useAppSelector(selectScanInSheet);
  const [mode, setMode] = useState<ScanMode>("label");
  const [isTyping, setIsTyping] = useState(false);

  async function choosePhoto(): Promise<void> {
    const picture = await photos.choose();
    if (picture) scanner.readPicture(Promise.resolve(picture));
  }

  function scanLabelInstead(): void {
    dispatch(labelScanChosen());
    setMode("label");
  }

  if (access === null) return null;

  const otherWays = {
    onChoosePhoto: () => attempt(choosePhoto),
    onTypeBarcode: () => setIsTyping(true),
  };
  return (
    <>
      {access === "granted" ? (
        <CameraScanner
          scanner={scanner}
          mode={mode}
          isPaused={scan !== null || isTyping}
          onChangeMode={setMode}
          {...otherWays}
        />
      ) : (
        <WithoutCamera
          isDenied={access === "denied"}
          onAsk={ask}
          {...otherWays}
        />
      )}
      {scanner.isReading && <ReadingProgress onCancel={scanner.cancel} />}
      {isTyping && (
        <TypeBarcodeSheet
          onBarcode={scanner.readBarcode}
          onClose={() => setIsTyping(false)}
        />
      )}
      {scan && scan.candidates.length > 0 && <CandidatesSheet scan={scan} />}
      {scan && scan.candidates.length === 0 && (
        <NoMatchSheet scan={scan} onScanLabel={scanLabelInstead} />
      )}
    </>
  );
}
