import { NEARBY_RADIUS_KM } from "@copita/validators/nearby";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Page } from "@/components/Page";
import { MessageView } from "@/components/StatusViews";

interface NearbyIntroProps {
  onLocate: () => void;
  onPickCity: () => void;
}

/** Says why we want the location before the system asks for it. */
export function NearbyIntro({
  onLocate,
  onPickCity,
}: NearbyIntroProps): ReactElement {
  return (
    <Page>
      <MessageView
        icon="map-marker-radius-outline"
        title="What's popular around you"
        message={`See the bottles that members scan and review within ${NEARBY_RADIUS_KM} km. We use your position to about a kilometre, and don't store it when you look.`}
      >
        <Button label="Use my location" onPress={onLocate} />
        <Button kind="plain" label="Choose a city" onPress={onPickCity} />
      </MessageView>
    </Page>
  );
}
