import type { SpiritSummary } from "@copita/validators/spirit";
import type { AnyFormApi } from "@tanstack/react-form";
import { useEffect } from "react";
import { useAppDispatch } from "@/store/hooks";
import { saveDraft } from "@/store/reviews/thunks";

/** Keeps each change to the review form as a draft, without rendering the form again. */
export function useDraftSaving(spirit: SpiritSummary, form: AnyFormApi): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let saved = form.store.state.values;
    const subscription = form.store.subscribe(({ values, isDirty }) => {
      if (!isDirty || values === saved) return;
      saved = values;
      void dispatch(saveDraft(spirit, values));
    });
    return () => subscription.unsubscribe();
  }, [dispatch, form.store, spirit]);
}
