import type { Gift } from "@copita/validators/gift";
import { useNotice } from "@/contexts/notices";
import { useAttempt } from "@/hooks/use-attempt";
import { type GiftAnswer, useAnswerGiftMutation } from "@/lib/api/gifts";
import { refreshCellar } from "@/store/cellar/thunks";
import { useAppDispatch } from "@/store/hooks";

const CONFIRMATIONS: Record<GiftAnswer, string> = {
  accept: "Added to your collection.",
  decline: "Gift declined.",
  cancel: "Gift cancelled.",
};

interface Answering {
  answerWith: (answer: GiftAnswer) => Promise<void>;
  isBusy: boolean;
}

export function useGiftAnswer({ id }: Gift): Answering {
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const attempt = useAttempt();
  const [sendAnswer, { isLoading }] = useAnswerGiftMutation();

  async function answerWith(answer: GiftAnswer): Promise<void> {
    await attempt(async () => {
      await sendAnswer({ id, answer }).unwrap();
      showNotice(CONFIRMATIONS[answer]);
    });
    // Also after a refusal, which means that the other member answered first.
    await dispatch(refreshCellar()).catch(() => {});
  }

  return { answerWith, isBusy: isLoading };
}
