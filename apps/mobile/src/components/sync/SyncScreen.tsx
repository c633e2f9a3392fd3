import type { ReactElement } from "react";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { MessageView } from "@/components/StatusViews";
import { useAppSelector } from "@/store/hooks";
import {
  selectRefusedWrites,
  selectWaitingWrites,
} from "@/store/offline-queue/slice";
import { RefusedWrites } from "./RefusedWrites";
import { WaitingWrites } from "./WaitingWrites";

export function SyncScreen(): ReactElement {
  const waiting = useAppSelector(selectWaitingWrites);
  const refused = useAppSelector(selectRefusedWrites);

  return (
    <Screen title="Sync">
      <Page>
        {refused.length > 0 && <RefusedWrites refused={refused} />}
        {waiting.length > 0 && <WaitingWrites waiting={waiting} />}
        {refused.length + waiting.length === 0 && (
          <MessageView
            icon="cloud-check-outline"
            title="Everything is synced"
            message="Changes that you make offline wait here until you are connected again."
          />
        )}
      </Page>
    </Screen>
  );
}
