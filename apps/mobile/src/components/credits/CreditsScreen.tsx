import type { ReactElement } from "react";
import { Linking, View } from "react-native";
import { Card } from "@/components/Card";
import { MenuRow } from "@/components/MenuRow";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useAttempt } from "@/hooks/use-attempt";
import { layout } from "@/styles/layout";
import { BARCODE_LIST, CITY_LIST, PRODUCT_LISTS, type Source } from "./sources";

export function CreditsScreen(): ReactElement {
  return (
    <Screen title="Credits">
      <Page>
        <Card title="The catalog">
          <Text>
            Names, strengths, origins and barcodes come from these public lists,
            which we tidy and combine. Their publishers do not endorse Copita.
          </Text>
          <Sources sources={PRODUCT_LISTS} />
        </Card>
        <Card title="More barcodes">
          <Text>
            When we do not know a barcode, this list helps us suggest the
            bottle.
          </Text>
          <Sources sources={[BARCODE_LIST]} />
        </Card>
        <Card title="Places">
          <Sources sources={[CITY_LIST]} />
        </Card>
        <Card title="Notes and recipes">
          <Text>
            A language model wrote the cocktail recipes, and the entries and
            notes for the best-known bottles. Other notes are translated from
            Vinmonopolet. Ratings and reviews come from members.
          </Text>
        </Card>
        <Card title="Typefaces">
          <Text>Fraunces and Inter, under the SIL Open Font License.</Text>
        </Card>
      </Page>
    </Screen>
  );
}

function Sources({ sources }: { sources: Source[] }): ReactElement {
  const attempt = useAttempt();

  return (
    <View style={layout.edgeToEdge}>
      {sources.map(({ name, terms, url }) => (
        <MenuRow
          key={name}
          label={name}
          detail={terms}
          onPress={() => attempt(() => Linking.openURL(url))}
        />
      ))}
    </View>
  );
}
