import type { ReactElement } from "react";
import { SwitchRow } from "@/components/MenuRow";

interface TasteSharingRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function TasteSharingRow(props: TasteSharingRowProps): ReactElement {
  return (
    <SwitchRow
      icon="gift-outline"
      label="Share my taste with gift givers"
      detail="They see how well a bottle suits you, never your sliders."
      {...props}
    />
  );
}
