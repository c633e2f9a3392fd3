import { isOwned } from "@copita/common/bottle";
import type { User } from "@copita/validators/user";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { CardFrame } from "@/components/Card";
import { OfferCards } from "@/components/code/OfferCards";
import { countFigure, FigureTiles } from "@/components/FigureTiles";
import { IconButton } from "@/components/IconButton";
import { MemberHeading } from "@/components/member/MemberHeading";
import { MenuRow } from "@/components/MenuRow";
import { Page } from "@/components/Page";
import { TabScreen } from "@/components/Screen";
import { useIsModerator } from "@/hooks/account/use-is-moderator";
import { summariseAroma } from "@/lib/aroma-words";
import { selectUser } from "@/store/account/slice";
import { refreshUser } from "@/store/account/thunks";
import { selectCellarItems } from "@/store/cellar/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectMyReviews } from "@/store/reviews/selectors";
import { BadgesCard } from "./BadgesCard";
import { LevelCard } from "./LevelCard";

export function ProfileScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  if (!user) return null;

  return (
    <TabScreen
      title="Profile"
      actions={
        <IconButton
          icon="cog-outline"
          label="Settings"
          isTonal
          onPress={() => router.navigate("/settings")}
        />
      }
    >
      <Page onRefresh={() => dispatch(refreshUser())}>
        <MemberHeading member={user} />
        <LevelCard user={user} />
        <Totals user={user} />
        <Menu user={user} />
        <BadgesCard user={user} />
        <OfferCards />
      </Page>
    </TabScreen>
  );
}

function Totals({ user }: { user: User }): ReactElement {
  const reviews = useAppSelector(selectMyReviews);
  const bottles = useAppSelector(selectCellarItems).filter(isOwned);

  return (
    <FigureTiles
      figures={[
        countFigure(reviews.length, "Review"),
        countFigure(bottles.length, "Bottle"),
        countFigure(user.badges.length, "Badge"),
      ]}
    />
  );
}

function Menu({ user }: { user: User }): ReactElement {
  const isModerator = useIsModerator();

  return (
    <CardFrame>
      <MenuRow
        icon="pencil-outline"
        label="My reviews"
        onPress={() => router.navigate("/my-reviews")}
      />
      <MenuRow
        icon="tune-variant"
        label="My taste"
        detail={summariseAroma(user.taste) || "Not set yet"}
        onPress={() => router.navigate("/taste")}
      />
      <MenuRow
        icon="line-scan"
        label="Recent scans"
        onPress={() => router.navigate("/recent-scans")}
      />
      <MenuRow
        icon="lightbulb-outline"
        label="My suggestions"
        onPress={() => router.navigate("/suggestions")}
      />
      {isModerator && (
        <MenuRow
          icon="shield-check-outline"
          label="Moderation"
          onPress={() => router.navigate("/moderation")}
        />
      )}
    </CardFrame>
  );
}
