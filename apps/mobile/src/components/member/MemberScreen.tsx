import { formatCount } from "@copita/common/wording";
import type { MemberCard } from "@copita/validators/member";
import type { MemberReview } from "@copita/validators/review";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { countFigure, FigureTiles } from "@/components/FigureTiles";
import { PagedRows } from "@/components/PagedRows";
import { ReportReviewButton } from "@/components/review/ReportReviewButton";
import { ReviewOfSpirit } from "@/components/review/ReviewOfSpirit";
import { MemberSafetyButtons } from "@/components/safety/MemberSafetyButtons";
import { Screen } from "@/components/Screen";
import { Loaded, MessageView } from "@/components/StatusViews";
import { useMemberCardQuery } from "@/lib/api/member-card";
import { useMemberReviewsInfiniteQuery } from "@/lib/api/reviews";
import { formatDay } from "@/lib/days";
import { selectUser } from "@/store/account/slice";
import { useAppSelector } from "@/store/hooks";
import { contentOf } from "@/store/reviews/content";
import { layout } from "@/styles/layout";
import { EarnedBadges } from "./Badges";
import { MemberHeading } from "./MemberHeading";

export function MemberScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const card = useMemberCardQuery(id);

  return (
    <Screen title="Member">
      <Loaded query={card}>
        {(member) => <MemberReviews member={member} />}
      </Loaded>
    </Screen>
  );
}

function MemberReviews({ member }: { member: MemberCard }): ReactElement {
  const reviews = useMemberReviewsInfiniteQuery(member.id);

  return (
    <PagedRows
      query={reviews}
      ListHeaderComponent={<Introduction member={member} />}
      renderItem={renderReview}
      empty={
        <MessageView
          icon="pencil-outline"
          title="No reviews yet"
          message={`What ${member.displayName} writes will show here.`}
        />
      }
    />
  );
}

function Introduction({ member }: { member: MemberCard }): ReactElement {
  const isSomeoneElse = useAppSelector(selectUser)?.id !== member.id;

  return (
    <View style={layout.page}>
      <MemberHeading member={member} />
      <FigureTiles
        figures={[
          { label: "Level", value: formatCount(member.level) },
          countFigure(member.reviewCount, "Review"),
          countFigure(member.badges.length, "Badge"),
        ]}
      />
      {member.badges.length > 0 && <EarnedBadges badges={member.badges} />}
      {isSomeoneElse && (
        <>
          <Button
            kind="outlined"
            icon="gift-outline"
            label="Give a gift"
            onPress={() => router.navigate(`/gift?toUserId=${member.id}`)}
          />
          <MemberSafetyButtons member={member} />
        </>
      )}
    </View>
  );
}

function renderReview({ item }: { item: MemberReview }): ReactElement {
  return (
    <ReviewOfSpirit
      spirit={item.spirit}
      content={contentOf(item)}
      caption={formatDay(item.createdAt)}
      action={<ReportReviewButton review={item} />}
    />
  );
}
