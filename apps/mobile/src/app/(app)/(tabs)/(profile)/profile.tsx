import type { ReactElement } from "react";
import { TabScreen } from "@/components/Screen";

export default function Profile(): ReactElement {
  return <TabScreen title="Profile">{null}</TabScreen>;
}
