import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RowList } from "@/components/RowList";
import { Loaded, MessageView } from "@/components/StatusViews";
import { Caption, Heading } from "@/components/Text";
import { useGiftIdeasQuery } from "@/lib/api/gift-recipients";
import { SPACE } from "@/styles/layout";
import { PickRow, type PicksProps } from "./PickRow";

export function IdeaPicks({ recipient, onChoose }: PicksProps): ReactElement {
  return (
    <Loaded query={useGiftIdeasQuery(recipient.id)}>
      {({ matches, popular }) => (
        <RowList
          data={[...matches, ...popular]}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <>
              {item === popular[0] && <PopularHeading />}
              <PickRow
                pick={item}
                onPress={() => onChoose({ spiritId: item.id })}
              />
            </>
          )}
          ListEmptyComponent={
            <MessageView
              icon="lightbulb-outline"
              title="No ideas yet"
              message="Too few bottles have been reviewed. Try the Catalog tab."
            />
          }
        />
      )}
    </Loaded>
  );
}

function PopularHeading(): ReactElement {
  return (
    <View style={styles.heading}>
      <Heading>Popular in their style</Heading>
      <Caption>These have too few reviews for a score.</Caption>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { padding: SPACE.edge } });
