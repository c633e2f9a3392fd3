import {
  DAILY_SCAN_LXR_LIMIT,
  LXR_REWARDS,
  type LxrReason,
} from "@copita/common/lxr";
import { type LxrEvent, lxrEventSchema } from "@copita/validators/reward";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { PagedRows } from "@/components/PagedRows";
import { Screen } from "@/components/Screen";
import { MessageView } from "@/components/StatusViews";
import { Caption, Heading, Text } from "@/components/Text";
import { ALWAYS_AFRESH, useLxrEventsInfiniteQuery } from "@/lib/api/rewards";
import { formatDay } from "@/lib/days";
import { layout, SPACE } from "@/styles/layout";

const REASONS: Record<LxrReason, { icon: IconName; label: string }> = {
  scan: { icon: "line-scan", label: "Scan" },
  review: { icon: "pencil-outline", label: "Review" },
  aromaProfile: { icon: "scent", label: "Aromas in a review" },
  giftAccepted: { icon: "gift-outline", label: "Your gift accepted" },
  suggestionApproved: {
    icon: "lightbulb-outline",
    label: "Suggested spirit approved",
  },
};

export function LxrScreen(): ReactElement {
  const events = useLxrEventsInfiniteQuery(undefined, ALWAYS_AFRESH);

  return (
    <Screen title="LXR">
      <PagedRows
        query={events}
        ListHeaderComponent={<WaysToEarn />}
        renderItem={renderEvent}
        empty={
          <MessageView
            icon="medal-outline"
            title="No LXR yet"
            message="Scan a bottle or write a review to earn your first."
          />
        }
      />
    </Screen>
  );
}

function WaysToEarn(): ReactElement {
  return (
    <View style={layout.page}>
      <Card title="Points for contributing">
        {lxrEventSchema.shape.reason.options.map((reason) => (
          <Points key={reason} reason={reason} points={LXR_REWARDS[reason]} />
        ))}
        <Caption>
          Scans earn up to {DAILY_SCAN_LXR_LIMIT} LXR a day. Pouring earns
          nothing.
        </Caption>
      </Card>
      <Heading>What you have earned</Heading>
    </View>
  );
}

function renderEvent({ item }: { item: LxrEvent }): ReactElement {
  return (
    <View style={styles.event}>
      <Points {...item} />
    </View>
  );
}

interface PointsProps extends Pick<LxrEvent, "reason" | "points"> {
  createdAt?: string;
}

function Points({ reason, points, createdAt }: PointsProps): ReactElement {
  const { icon, label } = REASONS[reason];

  return (
    <View accessible style={[layout.row, styles.points]}>
      <Icon name={icon} colour="primary" />
      <View style={layout.fill}>
        <Text>{label}</Text>
        {createdAt !== undefined && <Caption>{formatDay(createdAt)}</Caption>}
      </View>
      <Text variant="titleMedium">+{points}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  event: { paddingHorizontal: SPACE.edge, paddingBottom: SPACE.edge },
  points: { gap: SPACE.md },
});
