import { useCocktailsSync } from "@/hooks/cocktails/use-cocktails-sync";
import { useGiftsSync } from "@/hooks/gifts/use-gifts-sync";
import { useReviewsSync } from "@/hooks/reviews/use-reviews-sync";
import { useRefusalNotice } from "@/hooks/sync/use-refusal-notice";
import { useOnResume } from "@/hooks/use-on-resume";
import { refreshUser } from "@/store/account/thunks";
import { refreshCellar } from "@/store/cellar/thunks";
import { useAppDispatch } from "@/store/hooks";
import { sendQueuedWrites } from "@/store/offline-queue/thunks";
import { useGainNotices } from "./use-gain-notices";

/** Keeps the phone and the server in step for as long as a member is signed in. */
export function useAccountSync(): void {
  const dispatch = useAppDispatch();
  useOnResume(() => dispatch(sendQueuedWrites()));
  useOnResume(() => dispatch(refreshUser()));
  useOnResume(() => dispatch(refreshCellar()));
  useReviewsSync();
  useGiftsSync();
  useCocktailsSync();

  useGainNotices();
  useRefusalNotice();
}
