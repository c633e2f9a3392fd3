import type { IconName } from "@/components/Icon";

export interface HomeTab {
  route: string;
  label: string;
  icon: IconName;
}

export const HOME_TABS: HomeTab[] = [
  { route: "(explore)", label: "Explore", icon: "compass-outline" },
  { route: "(scan)", label: "Scan", icon: "line-scan" },
  { route: "(cellar)", label: "Cellar", icon: "bottle-wine-outline" },
  { route: "(cocktails)", label: "Cocktails", icon: "glass-cocktail" },
  { route: "(profile)", label: "Profile", icon: "account-outline" },
];
