import type { ReactElement } from "react";
import { layout } from "@/styles/layout";
import { Caption } from "./Text";

export function DrinkResponsibly(): ReactElement {
  return (
    <Caption style={layout.centredText}>Please drink responsibly.</Caption>
  );
}
