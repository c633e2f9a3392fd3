import { countOf } from "@copita/common/wording";
import {
  NEARBY_DAYS,
  NEARBY_RADIUS_KM,
  type NearbySpirit,
} from "@copita/validators/nearby";
import type { Position } from "@copita/validators/position";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CardFrame } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { OfflineBanner } from "@/components/OfflineBanner";
import { RowList } from "@/components/RowList";
import { SpiritRow } from "@/components/spirit/SpiritRow";
import { Loaded, MessageView } from "@/components/StatusViews";
import { Caption, Heading } from "@/components/Text";
import { useNearbyQuery } from "@/lib/api/nearby";
import { layout } from "@/styles/layout";
import { CountNearbyRow } from "./CountNearbyRow";
import { NearbyMap } from "./NearbyMap";

interface PopularNearbyProps {
  position: Position;
  /** Left out where the position is the member's own. */
  cityName?: string;
}

export function PopularNearby({
  position,
  cityName,
}: PopularNearbyProps): ReactElement {
  const query = useNearbyQuery(position, { refetchOnMountOrArgChange: true });

  return (
    <Loaded query={query}>
      {({ spirits, markers }) => (
        <RowList
          data={spirits}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <PopularRow spirit={item} />}
          onRefresh={() => query.refetch().unwrap()}
          ListHeaderComponent={
            <>
              <OfflineBanner />
              <NearbyMap centre={position} markers={markers} />
              <View style={layout.page}>
                <View>
                  <Heading>Popular around {cityName ?? "you"}</Heading>
                  <Caption>
                    Scanned or reviewed within {NEARBY_RADIUS_KM} km in the last{" "}
                    {NEARBY_DAYS} days
                  </Caption>
                </View>
              </View>
            </>
          }
          ListFooterComponent={
            <View style={layout.page}>
              <CardFrame>
                <CountNearbyRow />
              </CardFrame>
            </View>
          }
          ListEmptyComponent={
            <MessageView
              icon="map-marker-radius-outline"
              title="It's quiet here"
              message="Try another city, or let your own scans start the list."
            />
          }
        />
      )}
    </Loaded>
  );
}

function PopularRow({ spirit }: { spirit: NearbySpirit }): ReactElement {
  return (
    <SpiritRow spirit={spirit}>
      <View style={layout.tightRow}>
        <Icon name="account-multiple" size={18} colour="primary" />
        <Caption style={layout.shrink}>
          {countOf(spirit.memberCount, "member")}
        </Caption>
      </View>
    </SpiritRow>
  );
}
