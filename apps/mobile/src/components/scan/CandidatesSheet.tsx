import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { SpiritRow } from "@/components/spirit/SpiritRow";
import { Caption } from "@/components/Text";
import { usePickScanned } from "@/hooks/scan/use-pick-scanned";
import { useAppDispatch } from "@/store/hooks";
import { candidatesRejected, type Scan, sheetClosed } from "@/store/scan/slice";
import { layout } from "@/styles/layout";

export function CandidatesSheet({ scan }: { scan: Scan }): ReactElement {
  const dispatch = useAppDispatch();
  const pick = usePickScanned(router.navigate);

  return (
    <Sheet title="Which bottle is it?" onClose={() => dispatch(sheetClosed())}>
      {scan.unknownBarcode && (
        <Caption>
          This barcode is new to us. Your pick teaches it to Copita.
        </Caption>
      )}
      <View style={layout.edgeToEdge}>
        {scan.candidates.map(({ spirit, bottleMl }) => (
          <SpiritRow
            key={spirit.id}
            spirit={spirit}
            onPress={() => pick(spirit.id, bottleMl)}
          />
        ))}
      </View>
      <Button
        kind="outlined"
        label="None of these"
        onPress={() => dispatch(candidatesRejected())}
      />
    </Sheet>
  );
}
