import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { SpiritSearch } from "@/components/search/SpiritSearch";
import { usePickScanned } from "@/hooks/scan/use-pick-scanned";
import { useAppSelector } from "@/store/hooks";
import { selectLatestScan } from "@/store/scan/slice";

export function SearchByNameScreen(): ReactElement {
  const scanId = useAppSelector(selectLatestScan)?.scanId;
  const pick = usePickScanned(router.replace);

  return (
    <Screen title="Search by name">
      <SpiritSearch
        onPick={({ id }) => pick(id)}
        emptyAction={(name) => (
          <Button
            label="Suggest new spirit"
            onPress={() =>
              router.navigate({
                pathname: "/suggest",
                params: { name, scanId },
              })
            }
          />
        )}
      />
    </Screen>
  );
}
