import type { SpiritPage } from "@copita/validators/spirit-page";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { OwnershipBanner } from "@/components/cellar/OwnershipBanner";
import { FixEntryButton } from "@/components/moderation/FixEntryButton";
import { Page } from "@/components/Page";
import { Loaded } from "@/components/StatusViews";
import { Text } from "@/components/Text";
import { useSpiritPage } from "@/hooks/use-spirit-page";
import { layout, SPACE } from "@/styles/layout";
import { AromasCard } from "./AromasCard";
import { FactsCard } from "./FactsCard";
import { ReviewsCard } from "./ReviewsCard";
import { SimilarCard } from "./SimilarCard";
import { SpiritActions } from "./SpiritActions";
import { SpiritHero } from "./SpiritHero";
import { SpiritTopBar } from "./SpiritTopBar";

const SCROLLED_PAST_NAME = 96;

type SpiritParams = { id: string; bottleMl?: string; scanId?: string };

export function SpiritScreen(): ReactElement {
  const { id, bottleMl, scanId } = useLocalSearchParams<SpiritParams>();
  const { spirit, ...query } = useSpiritPage(id);
  const [isPastName, setIsPastName] = useState(false);

  return (
    <View style={layout.fill}>
      <SpiritTopBar
        title={isPastName ? spirit?.name : undefined}
        scanId={scanId}
      />
      <Page
        onRefresh={() => query.refetch().unwrap()}
        onScroll={({ nativeEvent }) =>
          setIsPastName(nativeEvent.contentOffset.y > SCROLLED_PAST_NAME)
        }
      >
        {spirit && (
          <>
            <View style={[layout.edgeToEdge, styles.underTopBar]}>
              <SpiritHero spirit={spirit} />
              {spirit.status === "pending" && (
                <Banner
                  icon="clock-outline"
                  message="Not in the catalog yet, so it can't be reviewed or given."
                />
              )}
              <OwnershipBanner spirit={spirit} />
            </View>
            <SpiritActions
              spirit={spirit}
              bottleMl={Number(bottleMl) || undefined}
            />
          </>
        )}
        <Loaded query={query}>{(page) => <Cards page={page} />}</Loaded>
        {spirit && <FixEntryButton spirit={spirit} />}
      </Page>
    </View>
  );
}

function Cards({ page }: { page: SpiritPage }): ReactElement {
  if (page.status === "pending") return <FactsCard spirit={page} />;

  return (
    <>
      <AromasCard spirit={page} />
      {page.officialNotes ? (
        <Card title="Tasting notes">
          <Text>{page.officialNotes}</Text>
        </Card>
      ) : null}
      <FactsCard spirit={page} />
      <ReviewsCard page={page} />
      {page.similar.length > 0 && <SimilarCard spirits={page.similar} />}
    </>
  );
}

const styles = StyleSheet.create({
  underTopBar: { marginTop: -SPACE.edge },
});
