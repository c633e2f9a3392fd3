import { createContext, use } from "react";

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

export interface Notices {
  /** Answers what the member just did, in place of whatever the snackbar shows. */
  show: (message: string, action?: NoticeAction) => void;
  /** For news, which can wait its turn. */
  showNext: (message: string) => void;
  clear: () => void;
}

export const NoticeContext = createContext<Notices | null>(null);

export function useNotices(): Notices {
  const notices = use(NoticeContext);
  if (!notices) throw new Error("Notices need a NoticeProvider above them");
  return notices;
}

export function useNotice(): Notices["show"] {
  return useNotices().show;
}
