import type { MemberOffers } from "@copita/validators/code";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { Caption, Text } from "@/components/Text";
import { useOnResume } from "@/hooks/use-on-resume";
import { useOffersQuery } from "@/lib/api/codes";
import { toFailure } from "@/lib/api/failure";
import { formatDay } from "@/lib/days";
import { layout, SPACE } from "@/styles/layout";
import { CodeSheet } from "./CodeSheet";

/** Profile's offers and trade shows. */
export function OfferCards(): ReactElement {
  const { data, error, refetch } = useOffersQuery();
  const [isEntering, setIsEntering] = useState(false);
  // Profile stays mounted for days, and offers expire.
  useOnResume(refetch);

  return (
    <>
      <Card title="Offers">
        {data ? (
          <Offers {...data} />
        ) : (
          <Caption>{error ? toFailure(error).message : "Loading…"}</Caption>
        )}
        <Button
          kind="tonal"
          icon="ticket-confirmation-outline"
          label="I have a code"
          onPress={() => setIsEntering(true)}
        />
      </Card>
      {data && <TradeShowsCard {...data} />}
      {isEntering && <CodeSheet onClose={() => setIsEntering(false)} />}
    </>
  );
}

function Offers({ offers }: MemberOffers): ReactElement {
  return (
    <>
      {offers.length === 0 && <Caption>You have no active offer.</Caption>}
      {offers.map(({ code, offer, expiresAt }) => (
        <Entry
          key={code}
          icon="check-decagram-outline"
          title={offer}
          detail={`${code} · Active until ${formatDay(expiresAt)}`}
        />
      ))}
    </>
  );
}

function TradeShowsCard({ tradeShows }: MemberOffers): ReactElement {
  return (
    <Card title="Trade shows">
      {tradeShows.length === 0 && (
        <Caption>A code from a trade show adds that show here.</Caption>
      )}
      {tradeShows.map(({ id, name, city, startDate }) => (
        <Entry
          key={id}
          icon="calendar-star"
          title={name}
          detail={`${city} · ${formatDay(startDate)}`}
        />
      ))}
    </Card>
  );
}

interface EntryProps {
  icon: IconName;
  title: string;
  detail: string;
}

function Entry({ icon, title, detail }: EntryProps): ReactElement {
  return (
    <View accessible style={styles.entry}>
      <Icon name={icon} colour="primary" />
      <View style={layout.fill}>
        <Text variant="titleMedium">{title}</Text>
        <Caption>{detail}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
});
