import type { ReactElement } from "react";
import { TabScreen } from "@/components/Screen";

export default function Scan(): ReactElement {
  return <TabScreen title="Scan">{null}</TabScreen>;
}
