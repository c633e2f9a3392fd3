import { router } from "expo-router";
import type { ReactElement } from "react";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { TasteForm } from "./TasteForm";

export function MyTasteScreen(): ReactElement {
  return (
    <Screen title="My taste">
      <Page>
        <TasteForm onSaved={router.back} />
      </Page>
    </Screen>
  );
}
