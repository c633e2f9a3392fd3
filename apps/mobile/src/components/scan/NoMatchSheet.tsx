import { type Href, router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useAppDispatch } from "@/store/hooks";
import { type Scan, sheetClosed } from "@/store/scan/slice";

interface NoMatchSheetProps {
  scan: Scan;
  onScanLabel: () => void;
}

export function NoMatchSheet({
  scan,
  onScanLabel,
}: NoMatchSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const wasBarcode = scan.photoUrl === undefined;

  function leaveFor(screen: Href): void {
    dispatch(sheetClosed());
    router.navigate(screen);
  }

  return (
    <Sheet title="No match" onClose={() => dispatch(sheetClosed())}>
      <Text colour="onSurfaceVariant">{explain(scan)}</Text>
      {wasBarcode && (
        <Button
          icon="line-scan"
          label="Scan the label instead"
          onPress={onScanLabel}
        />
      )}
      <Button
        kind={wasBarcode ? "outlined" : "filled"}
        icon="magnify"
        label="Search by name"
        onPress={() => leaveFor("/search-by-name")}
      />
      <Button
        kind="outlined"
        icon="plus"
        label="Suggest new spirit"
        onPress={() => leaveFor(`/suggest?scanId=${scan.scanId}`)}
      />
    </Sheet>
  );
}

function explain({ photoUrl, tooLittleText }: Scan): string {
  if (!photoUrl) return "We can't tell this bottle from its barcode yet.";
  if (tooLittleText)
    return "We could read too little of the label. Move closer, or find more light, and try again.";
  return "We couldn't match this label to a bottle in the catalog.";
}
