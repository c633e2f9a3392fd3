import type { NewGift } from "@copita/validators/gift";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useSendGiftMutation } from "@/lib/api/gifts";
import { refreshCellar } from "@/store/cellar/thunks";
import { useAppDispatch } from "@/store/hooks";
import { sendQueuedWrites } from "@/store/offline-queue/thunks";

/** Sends one gift, however often the member has to try. */
export function useGiftSending(): (gift: NewGift) => Promise<void> {
  const dispatch = useAppDispatch();
  const [sendGift] = useSendGiftMutation();
  const [id] = useState(() => randomUUID());

  return async (gift) => {
    // The bottle itself, or a pour from it, may still be waiting to sync.
    await dispatch(sendQueuedWrites());
    await sendGift({ ...gift, id }).unwrap();
    dispatch(refreshCellar()).catch(() => {});
  };
}
