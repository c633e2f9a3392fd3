import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { LoadingView, OfflineView } from "@/components/StatusViews";
import {
  type NearbyPlace,
  useNearbyPlace,
} from "@/hooks/nearby/use-nearby-place";
import { useAppSelector } from "@/store/hooks";
import { selectIsOnline } from "@/store/network";
import { CityPicker } from "./CityPicker";
import { NearbyIntro } from "./NearbyIntro";
import { PopularNearby } from "./PopularNearby";

export function NearbyScreen(): ReactElement {
  const place = useNearbyPlace();

  return (
    <Screen
      title="Nearby"
      actions={
        place.step.name === "showing" && (
          <Button
            kind="plain"
            isCompact
            icon="city-variant-outline"
            label="City"
            accessibleName="Choose a city"
            onPress={place.startPicking}
          />
        )
      }
    >
      <CurrentStep {...place} />
    </Screen>
  );
}

function CurrentStep({
  step,
  locate,
  startPicking,
  pick,
}: NearbyPlace): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);

  if (step.name === "showing")
    return <PopularNearby position={step.position} cityName={step.cityName} />;
  if (!isOnline) return <OfflineView />;
  if (step.name === "locating") return <LoadingView />;
  if (step.name === "explaining")
    return <NearbyIntro onLocate={locate} onPickCity={startPicking} />;
  return <CityPicker reason={step.reason} onLocate={locate} onPick={pick} />;
}
