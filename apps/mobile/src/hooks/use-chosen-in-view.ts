import { type RefObject, useEffect, useRef, useState } from "react";
import { type LayoutChangeEvent, ScrollView } from "react-native";
import { useIsMotionReduced } from "./use-is-motion-reduced";

const ROOM_BEFORE_CHOSEN = 120;

interface ChosenInView {
  stripRef: RefObject<ScrollView | null>;
  /** For each choice's `onLayout`. */
  notePlace: (value: string, event: LayoutChangeEvent) => void;
}

/** Scrolls a sideways strip to its chosen item, which a link or another control may have picked. */
export function useChosenInView(chosen: string): ChosenInView {
  const stripRef = useRef<ScrollView>(null);
  const [places, setPlaces] = useState<Record<string, number>>({});
  const animated = !useIsMotionReduced();
  const x = Math.max(0, (places[chosen] ?? 0) - ROOM_BEFORE_CHOSEN);

  useEffect(() => {
    stripRef.current?.scrollTo({ x, animated });
  }, [x, animated]);

  function notePlace(value: string, { nativeEvent }: LayoutChangeEvent): void {
    setPlaces((known) => ({ ...known, [value]: nativeEvent.layout.x }));
  }

  return { stripRef, notePlace };
}
