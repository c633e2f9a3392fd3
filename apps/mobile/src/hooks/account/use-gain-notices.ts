import { useEffect, useRef } from "react";
import { useNotices } from "@/contexts/notices";
import { describeGains } from "@/lib/gains";
import { selectUser } from "@/store/account/slice";
import { useAppSelector } from "@/store/hooks";

/** The one place that announces points, a level or a badge, whatever earned them. */
export function useGainNotices(): void {
  const { showNext } = useNotices();
  const user = useAppSelector(selectUser);
  const announced = useRef(user);

  useEffect(() => {
    const before = announced.current;
    announced.current = user;
    const gains = before && user && describeGains(before, user);
    if (gains) showNext(gains);
  }, [user, showNext]);
}
