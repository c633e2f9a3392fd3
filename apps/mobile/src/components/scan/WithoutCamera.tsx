import type { ReactElement } from "react";
import { Linking } from "react-native";
import { Button } from "@/components/Button";
import { Page } from "@/components/Page";
import { TabScreen } from "@/components/Screen";
import { MessageView } from "@/components/StatusViews";
import { BarcodeToLearn } from "./BarcodeToLearn";

export interface OtherWaysToScan {
  onChoosePhoto: () => void;
  onTypeBarcode: () => void;
}

interface WithoutCameraProps extends OtherWaysToScan {
  isDenied: boolean;
  onAsk: () => void;
}

export function WithoutCamera({
  isDenied,
  onAsk,
  onChoosePhoto,
  onTypeBarcode,
}: WithoutCameraProps): ReactElement {
  return (
    <TabScreen title="Scan">
      <BarcodeToLearn />
      <Page>
        {isDenied ? (
          <MessageView
            icon="camera-off-outline"
            title="The camera is off"
            message="You can still choose a photo of the label or type the barcode."
          >
            <Button
              kind="plain"
              label="Open settings"
              onPress={Linking.openSettings}
            />
          </MessageView>
        ) : (
          <MessageView
            icon="line-scan"
            title="What's in that bottle?"
            message="Point the camera at a label or a barcode to open its page."
          >
            <Button
              icon="camera-outline"
              label="Use the camera"
              onPress={onAsk}
            />
          </MessageView>
        )}
        <Button
          kind="outlined"
          icon="image-outline"
          label="Choose photo"
          onPress={onChoosePhoto}
        />
        <Button
          kind="outlined"
          icon="dialpad"
          label="Type barcode"
          onPress={onTypeBarcode}
        />
      </Page>
    </TabScreen>
  );
}
