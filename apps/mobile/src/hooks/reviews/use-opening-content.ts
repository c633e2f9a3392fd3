import { useState } from "react";
import { useStore } from "react-redux";
import { useAppSelector } from "@/store/hooks";
import { BLANK_CONTENT, type ReviewContent } from "@/store/reviews/content";
import { selectMyReview } from "@/store/reviews/selectors";
import { selectDraft } from "@/store/reviews/slice";
import type { RootState } from "@/store/root-reducer";

/** What an untouched editor shows. It follows a review that arrives from the member's other phone. */
export function useOpeningContent(spiritId: string): ReviewContent {
  const store = useStore<RootState>();
  // Read once, because from here on it changes with every keystroke.
  const [draft] = useState(() => selectDraft(store.getState(), spiritId));
  const posted = useAppSelector((state) => selectMyReview(state, spiritId));
  return (draft ?? posted)?.content ?? BLANK_CONTENT;
}
