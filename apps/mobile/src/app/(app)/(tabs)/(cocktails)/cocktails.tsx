import type { ReactElement } from "react";
import { TabScreen } from "@/components/Screen";

export default function Cocktails(): ReactElement {
  return <TabScreen title="Cocktails">{null}</TabScreen>;
}
