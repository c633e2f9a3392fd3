import type { PushMessage } from "@copita/validators/push";
import { useEffect, useEffectEvent } from "react";
import { useDevice } from "@/contexts/device";
import { useNotice } from "@/contexts/notices";
import { useOnResume } from "@/hooks/use-on-resume";
import { baseApi } from "@/lib/api/base";
import { refreshUser } from "@/store/account/thunks";
import { refreshCellar } from "@/store/cellar/thunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectIsOnline } from "@/store/network";
import { selectToken } from "@/store/session/slice";
import { useOpenInbox } from "./use-open-inbox";

/** Hears of gifts by push while the app is open, and catches up on each return to it. */
export function useGiftsSync(): void {
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const { push } = useDevice();
  const openInbox = useOpenInbox();
  const token = useAppSelector(selectToken);
  const isOnline = useAppSelector(selectIsOnline);

  const onPush = useEffectEvent(async ({ alert }: PushMessage) => {
    dispatch(baseApi.util.invalidateTags(["Gifts"]));
    // An answer moves or frees a bottle, and may have earned LXR.
    void Promise.allSettled([
      dispatch(refreshCellar()),
      dispatch(refreshUser()),
    ]);

    if (!alert || (await push.notifier.checkAccess()) === "granted") return;
    showNotice(alert.title, {
      label: "View",
      onPress: () => openInbox(alert.box),
    });
  });

  useOnResume(async () => dispatch(baseApi.util.invalidateTags(["Gifts"])));
  useEffect(() => push.onReceive((message) => void onPush(message)), [push]);
  useEffect(() => push.notifier.onTap(openInbox), [push, openInbox]);
  useEffect(() => {
    if (token && isOnline) return push.register(token);
  }, [push, token, isOnline]);
}
