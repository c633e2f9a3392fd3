import type { ReactElement } from "react";
import { TabScreen } from "@/components/Screen";

export default function Explore(): ReactElement {
  return <TabScreen title="Explore">{null}</TabScreen>;
}
