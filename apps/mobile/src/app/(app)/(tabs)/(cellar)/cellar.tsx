import type { ReactElement } from "react";
import { TabScreen } from "@/components/Screen";

export default function Cellar(): ReactElement {
  return <TabScreen title="Cellar">{null}</TabScreen>;
}
