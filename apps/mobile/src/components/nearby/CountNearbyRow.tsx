import type { ReactElement } from "react";
import { Linking } from "react-native";
import { SwitchRow } from "@/components/MenuRow";
import { useNotice } from "@/contexts/notices";
import { useAttempt } from "@/hooks/use-attempt";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectIsActivityCounted } from "@/store/nearby/slice";
import {
  startCountingActivity,
  stopCountingActivity,
} from "@/store/nearby/thunks";

const BEFORE_COUNTED =
  "Adds your scans and reviews for 30 days, to about 1 km and unnamed.";
const WHILE_COUNTED =
  "Turning this off erases the positions of your scans and reviews.";

export function CountNearbyRow(): ReactElement {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const showNotice = useNotice();
  const isCounted = useAppSelector(selectIsActivityCounted);

  async function change(isOn: boolean): Promise<void> {
    if (!isOn) return dispatch(stopCountingActivity());
    if (await dispatch(startCountingActivity())) return;
    showNotice("Allow Copita to use your location first.", {
      label: "Open settings",
      onPress: () => attempt(() => Linking.openSettings()),
    });
  }

  return (
    <SwitchRow
      icon="map-marker-radius-outline"
      label="Count my activity nearby"
      detail={isCounted ? WHILE_COUNTED : BEFORE_COUNTED}
      isOn={isCounted}
      onChange={(isOn) => attempt(() => change(isOn))}
    />
  );
}
