import { refreshUser } from "@/store/account/thunks";
import { useAppDispatch } from "@/store/hooks";
import { sendQueuedWrites } from "@/store/offline-queue/thunks";
import { useCellarSync } from "./cellar/use-cellar-sync";
import { useCocktailsSync } from "./cocktails/use-cocktails-sync";
import { useGiftsSync } from "./gifts/use-gifts-sync";
import { useReviewsSync } from "./reviews/use-reviews-sync";
import { useOnResume } from "./use-on-resume";

/** Keeps the phone and the server in step for as long as a member is signed in. */
export function useAccountSync(): void {
  const dispatch = useAppDispatch();
  useOnResume(() => dispatch(sendQueuedWrites()));
  useOnResume(() => dispatch(refreshUser()));
  useCellarSync();
  useReviewsSync();
  useGiftsSync();
  useCocktailsSync();
}
