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
      detail="Your scans and reviews count for 30 days, to about a kilometre and without your name. Turning this off erases those positions."
      isOn={isCounted}
      onChange={(isOn) => attempt(() => change(isOn))}
    />
  );
}
