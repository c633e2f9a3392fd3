import { type ReactElement, useState } from "react";
import { ChoiceSheet } from "@/components/ChoiceSheet";
import { MenuRow, SwitchRow } from "@/components/MenuRow";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import {
  selectReducedMotion,
  selectUnit,
  settingsChanged,
} from "@/store/settings";

const UNITS = [
  { value: "ml", label: "Millilitres (ml)" },
  { value: "oz", label: "US fluid ounces (oz)" },
] as const;

export function PhoneSettingsRows(): ReactElement {
  const dispatch = useAppDispatch();
  const chosenUnit = useAppSelector(selectUnit);
  const isMotionReduced = useAppSelector(selectReducedMotion);
  const [isChoosingUnit, setIsChoosingUnit] = useState(false);

  return (
    <>
      <MenuRow
        icon="beaker-outline"
        label="Units"
        detail={UNITS.find(({ value }) => value === chosenUnit)?.label}
        onPress={() => setIsChoosingUnit(true)}
      />
      <SwitchRow
        icon="motion-pause-outline"
        label="Reduced motion"
        detail="Also on whenever your phone asks for it."
        isOn={isMotionReduced}
        onChange={(reducedMotion) =>
          dispatch(settingsChanged({ reducedMotion }))
        }
      />
      {isChoosingUnit && (
        <ChoiceSheet
          title="Units"
          choices={UNITS}
          chosen={chosenUnit}
          onChoose={(unit) => dispatch(settingsChanged({ unit }))}
          onClose={() => setIsChoosingUnit(false)}
        />
      )}
    </>
  );
}
