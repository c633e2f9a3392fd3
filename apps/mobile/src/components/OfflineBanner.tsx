import type { ReactElement } from "react";
import { useAppSelector } from "@/store/hooks";
import { selectIsOnline } from "@/store/network";
import { Banner } from "./Banner";

/** Stands above what is still on screen after the connection went. */
export function OfflineBanner(): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) return null;

  return <Banner icon="cloud-off-outline" message="You're offline" />;
}
