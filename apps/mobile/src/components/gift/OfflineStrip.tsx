import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { useAppSelector } from "@/store/hooks";
import { selectIsOnline } from "@/store/network";

/** Stands above what was loaded before the connection went. */
export function OfflineStrip(): ReactElement | null {
  if (useAppSelector(selectIsOnline)) return null;
  return (
    <Banner
      icon="cloud-off-outline"
      message="You're offline. Gifts need a connection."
    />
  );
}
