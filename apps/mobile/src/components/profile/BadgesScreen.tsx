import type { BadgeProgress } from "@copita/validators/reward";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { Loaded } from "@/components/StatusViews";
import { ALWAYS_AFRESH, useBadgesQuery } from "@/lib/api/rewards";
import { BadgeRow } from "./BadgeRow";

export function BadgesScreen(): ReactElement {
  const badges = useBadgesQuery(undefined, ALWAYS_AFRESH);

  return (
    <Screen title="Badges">
      <Loaded query={badges}>
        {({ items }) => (
          <Page onRefresh={() => badges.refetch().unwrap()}>
            <BadgeGroup
              title="Earned"
              badges={items.filter(({ earnedAt }) => earnedAt)}
            />
            <BadgeGroup
              title="Still to earn"
              badges={items.filter(({ earnedAt }) => !earnedAt)}
            />
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}

interface BadgeGroupProps {
  title: string;
  badges: BadgeProgress[];
}

function BadgeGroup({ title, badges }: BadgeGroupProps): ReactElement | null {
  if (badges.length === 0) return null;

  return (
    <Card title={title}>
      {badges.map((badge) => (
        <BadgeRow key={badge.code} badge={badge} />
      ))}
    </Card>
  );
}
