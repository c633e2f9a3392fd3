import type { ReactElement } from "react";
import {
  FailureView,
  LoadingView,
  OfflineView,
} from "@/components/StatusViews";
import { useAttempt } from "@/hooks/use-attempt";
import { selectCellarFailure } from "@/store/cellar/slice";
import { refreshCellar } from "@/store/cellar/thunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectIsOnline } from "@/store/network";

/** Stands in for a cellar that this phone has never read. */
export function FirstLoad(): ReactElement {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const isOnline = useAppSelector(selectIsOnline);
  const failure = useAppSelector(selectCellarFailure);

  if (!isOnline) return <OfflineView />;
  if (!failure) return <LoadingView />;
  return (
    <FailureView
      error={failure}
      onRetry={() => attempt(() => dispatch(refreshCellar()))}
    />
  );
}
