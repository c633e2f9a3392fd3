import type { User } from "@copita/validators/user";
import { router, useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EarnedBadges } from "@/components/member/Badges";
import { ALWAYS_AFRESH, useBadgesQuery } from "@/lib/api/rewards";
import { BadgeRow } from "./BadgeRow";

const NEAREST_SHOWN = 2;

/** Earned badges are on the phone. Those within reach join them once the server answers. */
export function BadgesCard({ user }: { user: User }): ReactElement {
  const isFocused = useIsFocused();
  const { data } = useBadgesQuery(undefined, {
    ...ALWAYS_AFRESH,
    skip: !isFocused,
  });
  const nearest = data?.items
    .filter(({ earnedAt }) => !earnedAt)
    .slice(0, NEAREST_SHOWN);

  return (
    <Card title="Badges">
      {user.badges.length > 0 && <EarnedBadges badges={user.badges} />}
      {nearest?.map((badge) => (
        <BadgeRow key={badge.code} badge={badge} />
      ))}
      <Button
        kind="outlined"
        label="See all badges"
        onPress={() => router.navigate("/badges")}
      />
    </Card>
  );
}
