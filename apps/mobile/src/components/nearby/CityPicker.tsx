import { type ReactElement, useState } from "react";
import { Linking, StyleSheet, View } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { MenuRow } from "@/components/MenuRow";
import { RowList } from "@/components/RowList";
import { SearchBox } from "@/components/SearchBox";
import { MessageView } from "@/components/StatusViews";
import { useCities } from "@/hooks/nearby/use-cities";
import type { PickingReason } from "@/hooks/nearby/use-nearby-place";
import { useAttempt } from "@/hooks/use-attempt";
import { useDebounced } from "@/hooks/use-debounced";
import type { City } from "@/lib/nearby/cities";
import { SPACE } from "@/styles/layout";

interface OwnLocationProps {
  reason: PickingReason;
  onLocate: () => void;
}

interface CityPickerProps extends OwnLocationProps {
  onPick: (city: City) => void;
}

export function CityPicker({
  onPick,
  ...ownLocation
}: CityPickerProps): ReactElement {
  const [text, setText] = useState("");
  const wanted = useDebounced(text).trim();
  const cities = useCities(wanted);

  return (
    <>
      <View style={styles.search}>
        <SearchBox label="Search cities" text={text} onChangeText={setText} />
      </View>
      <RowList
        // Each new list starts at its top.
        key={wanted}
        data={cities}
        renderItem={({ item }) => (
          <MenuRow
            icon="city-variant-outline"
            label={item.name}
            detail={item.whereabouts}
            onPress={() => onPick(item)}
          />
        )}
        ListHeaderComponent={
          wanted === "" ? <OwnLocation {...ownLocation} /> : null
        }
        ListEmptyComponent={
          <MessageView
            icon="magnify"
            title="No city matches"
            message="Try its local spelling, or a larger town close by."
          />
        }
      />
    </>
  );
}

function OwnLocation({ reason, onLocate }: OwnLocationProps): ReactElement {
  const attempt = useAttempt();

  return (
    <>
      {reason === "denied" && (
        <Banner
          icon="map-marker-off-outline"
          message="Location is off for Copita. Choose a city instead."
          action={
            <Button
              kind="plain"
              isCompact
              label="Settings"
              onPress={() => attempt(() => Linking.openSettings())}
            />
          }
        />
      )}
      {reason === "unavailable" && (
        <Banner
          icon="map-marker-question-outline"
          message="We can't tell where you are. Choose a city instead."
        />
      )}
      <MenuRow
        icon="crosshairs-gps"
        label="Use my location"
        onPress={onLocate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.edge, paddingBottom: SPACE.md },
});
