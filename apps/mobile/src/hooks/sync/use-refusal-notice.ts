import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { useNotice } from "@/contexts/notices";
import { useAppSelector } from "@/store/hooks";
import { selectRefusedWrites } from "@/store/offline-queue/slice";

/** A refusal can come long after the tap, so it is announced on whichever screen is open. */
export function useRefusalNotice(): void {
  const showNotice = useNotice();
  const count = useAppSelector(selectRefusedWrites).length;
  const announced = useRef(count);

  useEffect(() => {
    if (count > announced.current) {
      showNotice("A change could not be saved.", {
        label: "See why",
        onPress: () => router.navigate("/sync"),
      });
    }
    announced.current = count;
  }, [count, showNotice]);
}
