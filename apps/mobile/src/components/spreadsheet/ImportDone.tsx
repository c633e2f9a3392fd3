import { countOf } from "@copita/common/wording";
import type { CellarImport } from "@copita/validators/cellar-import";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { MessageView } from "@/components/StatusViews";
import { UndoImportButton } from "./UndoImportButton";

export function ImportDone({ saved }: { saved: CellarImport }): ReactElement {
  return (
    <Screen title="Import">
      <Page>
        <MessageView
          icon="check"
          title={`${countOf(saved.addedCount, "bottle")} imported`}
          message="You can undo this now, or later from Import in the cellar's menu."
        >
          <Button
            label="See my cellar"
            onPress={() => router.dismissTo("/cellar")}
          />
          <UndoImportButton saved={saved} onUndone={router.back} />
        </MessageView>
      </Page>
    </Screen>
  );
}
