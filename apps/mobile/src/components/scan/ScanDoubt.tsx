import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectLatestScan, sureMatchDoubted } from "@/store/scan/slice";
import { layout } from "@/styles/layout";

/** On a page that a scan opened by itself: the way back to the other candidates. */
export function ScanDoubt({ scanId }: { scanId: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const scan = useAppSelector(selectLatestScan);
  if (scan?.scanId !== scanId) return null;

  function doubt(): void {
    router.back();
    dispatch(sureMatchDoubted());
  }

  return (
    <Button
      kind="outlined"
      isCompact
      label="Not this bottle?"
      style={layout.shrink}
      onPress={doubt}
    />
  );
}
