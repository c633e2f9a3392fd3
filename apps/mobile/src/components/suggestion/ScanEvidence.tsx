import { printedBarcode } from "@copita/common/barcode";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { ServerPhoto } from "@/components/ServerPhoto";
import { Caption, Text } from "@/components/Text";
import type { Scan } from "@/store/scan/slice";
import { layout, RADIUS } from "@/styles/layout";

export function ScanEvidence({
  scan: { photoUrl, unknownBarcode },
}: {
  scan: Scan;
}): ReactElement | null {
  if (!photoUrl && !unknownBarcode) return null;

  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="titleMedium">Sent along for the moderators</Text>
          {photoUrl && <Caption>Your photo of the label</Caption>}
          {unknownBarcode && (
            <Caption>Barcode {printedBarcode(unknownBarcode)}</Caption>
          )}
        </View>
        {photoUrl && <ServerPhoto url={photoUrl} style={styles.photo} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 56, height: 56, borderRadius: RADIUS.control },
});
