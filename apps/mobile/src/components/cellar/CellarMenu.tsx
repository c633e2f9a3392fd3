import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { MenuRow, SwitchRow } from "@/components/MenuRow";
import { Sheet } from "@/components/Sheet";
import { useCellarExport } from "@/hooks/spreadsheet/use-cellar-export";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectUnit, settingsChanged } from "@/store/settings";
import { layout } from "@/styles/layout";

export function CellarMenu(): ReactElement {
  const dispatch = useAppDispatch();
  const unit = useAppSelector(selectUnit);
  const exportCellar = useCellarExport();
  const [isOpen, setIsOpen] = useState(false);

  function leaveFor(path: string): void {
    setIsOpen(false);
    router.navigate(path);
  }

  function closeAndExport(): void {
    setIsOpen(false);
    void exportCellar();
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Cellar menu"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Your cellar" onClose={() => setIsOpen(false)}>
          <View style={layout.edgeToEdge}>
            <MenuRow
              icon="line-scan"
              label="Scan a bottle"
              onPress={() => leaveFor("/scan")}
            />
            <MenuRow
              icon="tray-arrow-down"
              label="Import"
              detail="From a CSV or Excel file"
              onPress={() => leaveFor("/import")}
            />
            <MenuRow
              icon="tray-arrow-up"
              label="Export"
              detail="To a CSV file"
              onPress={closeAndExport}
            />
            <SwitchRow
              icon="beaker-outline"
              label="Show amounts in oz"
              isOn={unit === "oz"}
              onChange={(isOz) =>
                dispatch(settingsChanged({ unit: isOz ? "oz" : "ml" }))
              }
            />
            <MenuRow
              icon="sync"
              label="Sync"
              onPress={() => leaveFor("/sync")}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
