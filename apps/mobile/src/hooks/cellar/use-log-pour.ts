import { formatVolume } from "@copita/common/volume";
import type { CellarItem } from "@copita/validators/cellar";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useNotice } from "@/contexts/notices";
import { logPour, undoPour } from "@/store/cellar/thunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectUnit } from "@/store/settings";

/** Logs a pour and, once it is stored, confirms it with a haptic and offers to undo it. */
export function useLogPour(item: CellarItem): (ml: number) => Promise<void> {
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const unit = useAppSelector(selectUnit);

  return async (ml) => {
    const pour = await dispatch(logPour(item, ml));
    void notificationAsync(NotificationFeedbackType.Success);

    const logged = `Logged ${formatVolume(ml, unit)}.`;
    showNotice(
      ml < item.remainingMl ? logged : `${logged} The bottle is finished.`,
      { label: "Undo", onPress: () => dispatch(undoPour(item, pour.id)) },
    );
  };
}
