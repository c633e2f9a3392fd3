import { type ReactElement, useEffect } from "react";
import { Banner } from "@/components/Banner";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { MessageView } from "@/components/StatusViews";
import { useNotices } from "@/contexts/notices";
import { useAppSelector } from "@/store/hooks";
import {
  selectRefusedWrites,
  selectWaitingWrites,
} from "@/store/offline-queue/slice";
import { selectStorageStatus } from "@/store/storage/slice";
import { RefusedWrites } from "./RefusedWrites";
import { WaitingWrites } from "./WaitingWrites";

export function SyncScreen(): ReactElement {
  const waiting = useAppSelector(selectWaitingWrites);
  const refused = useAppSelector(selectRefusedWrites);
  const storage = useAppSelector(selectStorageStatus);
  const notices = useNotices();
  // The snackbar may still be offering the way here.
  useEffect(() => notices.clear(), [notices]);

  return (
    <Screen title="Sync">
      {storage === "unsaved" && (
        <Banner
          isProblem
          icon="content-save-alert-outline"
          message="Copita can't save on this phone. Free some space, and keep the app open until your changes have synced."
        />
      )}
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
