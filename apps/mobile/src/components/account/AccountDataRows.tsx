import { type ReactElement, useState } from "react";
import { MenuRow } from "@/components/MenuRow";
import { useOwnData } from "@/hooks/account/use-own-data";
import { DeleteAccountQuestion } from "./DeleteAccountQuestion";

export function AccountDataRows(): ReactElement {
  const ownData = useOwnData();
  const [isAsking, setIsAsking] = useState(false);
  const isExporting = ownData.runningTask === "export";

  return (
    <>
      <MenuRow
        icon="tray-arrow-up"
        label="Export my data"
        detail={
          isExporting ? "Preparing your file…" : "Everything we hold about you"
        }
        onPress={ownData.exportData}
      />
      <MenuRow
        icon="account-remove-outline"
        label="Delete my account"
        isDangerous
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <DeleteAccountQuestion
          ownData={ownData}
          onNo={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
