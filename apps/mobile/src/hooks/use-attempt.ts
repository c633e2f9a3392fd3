import { useNotice } from "@/contexts/notices";
import { toFailure } from "@/lib/api/failure";

/** Runs an action that has no form of its own, and says in the snackbar why it failed. */
export function useAttempt(): (
  action: () => Promise<unknown>,
) => Promise<void> {
  const showNotice = useNotice();

  return async (action) => {
    try {
      await action();
    } catch (error) {
      showNotice(toFailure(error).message);
    }
  };
}
