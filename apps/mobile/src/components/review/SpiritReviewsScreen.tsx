import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { PagedRows } from "@/components/PagedRows";
import { Screen } from "@/components/Screen";
import { RatingSpread } from "@/components/spirit/RatingSpread";
import { MessageView } from "@/components/StatusViews";
import { Heading } from "@/components/Text";
import { useSpiritPage } from "@/hooks/use-spirit-page";
import { useSpiritReviewsInfiniteQuery } from "@/lib/api/reviews";
import { layout } from "@/styles/layout";
import { ReviewByMember } from "./ReviewByMember";

export function SpiritReviewsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: page } = useSpiritPage(id);
  const reviews = useSpiritReviewsInfiniteQuery(id);

  return (
    <Screen title="Reviews">
      <PagedRows
        query={reviews}
        ListHeaderComponent={
          page && (
            <View style={layout.page}>
              <Heading>{page.name}</Heading>
              <RatingSpread page={page} />
            </View>
          )
        }
        renderItem={({ item }) => <ReviewByMember review={item} />}
        empty={
          <MessageView
            icon="pencil-outline"
            title="No reviews yet"
            message="Go back to the bottle to write the first."
          />
        }
      />
    </Screen>
  );
}
