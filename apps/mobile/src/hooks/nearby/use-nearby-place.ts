import type { Position } from "@copita/validators/position";
import { useEffect, useState } from "react";
import { useDevice } from "@/contexts/device";
import type { Access } from "@/lib/device/access";
import type { Locator } from "@/lib/device/location";
import type { City } from "@/lib/nearby/cities";
import { readRoughPosition } from "@/lib/nearby/rough-position";
import { useAppDispatch } from "@/store/hooks";
import { cityPicked } from "@/store/nearby/slice";

const PATIENCE_MS = 8000;

/** Why the member is picking a city. */
export type PickingReason = "denied" | "unavailable" | "preferred";

type NearbyStep =
  | { name: "locating"; mayAsk: boolean }
  | { name: "explaining" }
  | { name: "picking"; reason: PickingReason }
  | { name: "showing"; position: Position; cityName?: string };

export interface NearbyPlace {
  step: NearbyStep;
  locate: () => void;
  startPicking: () => void;
  pick: (city: City) => void;
}

/** The way to the place that Nearby shows: where the phone is, or else a city. */
export function useNearbyPlace(): NearbyPlace {
  const { location } = useDevice();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<NearbyStep>({
    name: "locating",
    mayAsk: false,
  });

  useEffect(() => {
    if (step.name === "locating")
      void stepAfterLocating(location, step.mayAsk).then(setStep);
  }, [location, step]);

  return {
    step,
    locate: () => setStep({ name: "locating", mayAsk: true }),
    startPicking: () => setStep({ name: "picking", reason: "preferred" }),
    pick(city) {
      dispatch(cityPicked(city));
      setStep({
        name: "showing",
        position: city.position,
        cityName: city.name,
      });
    },
  };
}

async function stepAfterLocating(
  locator: Locator,
  mayAsk: boolean,
): Promise<NearbyStep> {
  const answer = mayAsk ? locator.askForAccess() : locator.checkAccess();
  const access = await answer.catch((): Access => "denied");
  if (access === "askable") return { name: "explaining" };
  if (access === "denied") return { name: "picking", reason: "denied" };

  const position = await readRoughPosition(locator, PATIENCE_MS);
  return position
    ? { name: "showing", position }
    : { name: "picking", reason: "unavailable" };
}
