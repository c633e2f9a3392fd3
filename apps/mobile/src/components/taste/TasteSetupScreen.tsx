import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Page } from "@/components/Page";
import { TabScreen } from "@/components/Screen";
import { tasteSetupEnded } from "@/store/account/slice";
import { useAppDispatch } from "@/store/hooks";
import { TasteForm } from "./TasteForm";

export function TasteSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const goHome = (): void => void dispatch(tasteSetupEnded());

  return (
    <TabScreen
      title="Your taste"
      actions={<Button kind="plain" label="Skip" onPress={goHome} />}
    >
      <Page>
        <TasteForm onSaved={goHome} />
      </Page>
    </TabScreen>
  );
}
