import type { SpiritPage } from "@copita/validators/spirit-page";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { OwnershipBanner } from "@/components/cellar/OwnershipBanner";
import { FixEntryButton } from "@/components/moderation/FixEntryButton";
import { Page } from "@/components/Page";
import { ScanDoubt } from "@/components/scan/ScanDoubt";
import { BackButton } from "@/components/Screen";
import { Loaded } from "@/components/StatusViews";
import { Text } from "@/components/Text";
import { useSpiritPage } from "@/hooks/reviews/use-spirit-page";
import { layout, SPACE } from "@/styles/layout";
import { AromasCard } from "./AromasCard";
import { FactsCard } from "./FactsCard";
import { ReviewsCard } from "./ReviewsCard";
import { SimilarCard } from "./SimilarCard";
import { SpiritActions } from "./SpiritActions";
import { SpiritHero } from "./SpiritHero";

type SpiritParams = { id: string; bottleMl?: string; scanId?: string };

export function SpiritScreen(): ReactElement {
  const { id, bottleMl, scanId } = useLocalSearchParams<SpiritParams>();
  const { spirit, ...query } = useSpiritPage(id);

  return (
    <View style={layout.fill}>
      <TopBar scanId={scanId} />
      <Page onRefresh={() => query.refetch().unwrap()}>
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

function TopBar({ scanId }: { scanId?: string }): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();

  return (
    <View
      style={[
        layout.wrappingRow,
        styles.topBar,
        { paddingTop: top + SPACE.xs, backgroundColor: colors.surfaceVariant },
      ]}
    >
      <BackButton />
      {scanId !== undefined && <ScanDoubt scanId={scanId} />}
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
  topBar: {
    justifyContent: "space-between",
    padding: SPACE.xs,
    paddingRight: SPACE.edge,
  },
  underTopBar: { marginTop: -SPACE.edge },
});
