import { countOf } from "@copita/common/wording";
import { type ReactElement, useState } from "react";
import { MenuRow } from "@/components/MenuRow";
import { Question } from "@/components/Question";
import { useAttempt } from "@/hooks/use-attempt";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import {
  selectRefusedWrites,
  selectWaitingWrites,
} from "@/store/offline-queue/slice";
import { leaveAccount } from "@/store/session/thunks";

export function SignOutRow(): ReactElement {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const [isAsking, setIsAsking] = useState(false);
  const waiting = useAppSelector(selectWaitingWrites);
  const refused = useAppSelector(selectRefusedWrites);
  const unsynced = waiting.length + refused.length;

  return (
    <>
      <MenuRow
        icon="logout"
        label="Sign out"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Question
          title="Sign out?"
          message={
            unsynced > 0
              ? `You would lose ${countOf(unsynced, "change")} not yet synced, and any review drafts.`
              : "Your cellar and posted reviews stay in your account. Review drafts are removed from this phone."
          }
          yesLabel={unsynced > 0 ? "Sign out anyway" : "Yes, sign out"}
          noLabel="Stay signed in"
          onYes={() => attempt(() => dispatch(leaveAccount()))}
          onNo={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
