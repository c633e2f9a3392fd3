import type { AccountDeletion } from "@copita/validators/account";
import { useState } from "react";
import { useNotice } from "@/contexts/notices";
import { useAttempt } from "@/hooks/use-attempt";
import { deleteAccount, shareOwnData } from "@/store/account/own-data";
import { useAppDispatch } from "@/store/hooks";

type Task = "export" | "deletion";

export interface OwnData {
  runningTask: Task | null;
  exportData(): void;
  deleteAccount(choice: AccountDeletion): void;
}

export function useOwnData(): OwnData {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const showNotice = useNotice();
  const [runningTask, setRunningTask] = useState<Task | null>(null);

  // One at a time, so that the account is never deleted while its export is on the way.
  async function run(task: Task, action: () => Promise<void>): Promise<void> {
    if (runningTask) return;
    setRunningTask(task);
    await attempt(action);
    setRunningTask(null);
  }

  return {
    runningTask,
    exportData: () => run("export", () => dispatch(shareOwnData())),
    deleteAccount: (choice) =>
      run("deletion", async () => {
        await dispatch(deleteAccount(choice));
        showNotice("Your account is deleted.");
      }),
  };
}
