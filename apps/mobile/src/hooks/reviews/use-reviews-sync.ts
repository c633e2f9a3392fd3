import { useEffect } from "react";
import { useOnResume } from "@/hooks/use-on-resume";
import { useAppDispatch } from "@/store/hooks";
import { discardUnusedPhotos } from "@/store/reviews/photos";
import { refreshOwnReviews } from "@/store/reviews/thunks";

export function useReviewsSync(): void {
  const dispatch = useAppDispatch();
  useOnResume(() => dispatch(refreshOwnReviews()));
  useEffect(() => void dispatch(discardUnusedPhotos()), [dispatch]);
}
