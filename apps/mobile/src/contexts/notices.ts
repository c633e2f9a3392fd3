import { createContext, use } from "react";

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

export type ShowNotice = (message: string, action?: NoticeAction) => void;

export const NoticeContext = createContext<ShowNotice | null>(null);

/** Shows a line in the snackbar. */
export function useNotice(): ShowNotice {
  const showNotice = use(NoticeContext);
  if (!showNotice) throw new Error("useNotice needs a NoticeProvider above it");
  return showNotice;
}
