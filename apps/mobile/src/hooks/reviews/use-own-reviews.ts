import type { OwnReview } from "@copita/validators/review";
import { useState } from "react";
import { useOnResume } from "@/hooks/use-on-resume";
import { OFFLINE } from "@/lib/api/failure";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectIsOnline } from "@/store/network";
import { selectConfirmedReviews } from "@/store/reviews/slice";
import { refreshOwnReviews } from "@/store/reviews/thunks";

interface OwnReviewsQuery {
  data: OwnReview[] | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<void>;
}

/** Reads the member's reviews afresh, and meanwhile gives those on the phone. */
export function useOwnReviews(): OwnReviewsQuery {
  const dispatch = useAppDispatch();
  const confirmed = useAppSelector(selectConfirmedReviews);
  const isOnline = useAppSelector(selectIsOnline);
  const [failure, setFailure] = useState<unknown>();

  async function refetch(): Promise<void> {
    setFailure(undefined);
    await dispatch(refreshOwnReviews()).catch(setFailure);
  }
  useOnResume(refetch);

  const error = isOnline ? failure : OFFLINE;
  return {
    data: confirmed ?? undefined,
    error,
    isFetching: !confirmed && !error,
    refetch,
  };
}
