import type { CellarItem } from "@copita/validators/cellar";
import type { ScoresBySpirit } from "@copita/validators/gift";
import type { ReactElement } from "react";
import { RowList } from "@/components/RowList";
import { Loaded, MessageView } from "@/components/StatusViews";
import { Caption } from "@/components/Text";
import { useGivableItems } from "@/hooks/gifts/use-givable-items";
import { useCellarScoresQuery } from "@/lib/api/gift-recipients";
import { describeLevel } from "@/lib/cellar/wording";
import { useAppSelector } from "@/store/hooks";
import { selectUnit } from "@/store/settings";
import { PickRow, type PicksProps } from "./PickRow";

interface CellarPicksProps extends PicksProps {
  list: CellarItem["list"];
  text: string;
}

export function CellarPicks(props: CellarPicksProps): ReactElement {
  return (
    <Loaded query={useCellarScoresQuery(props.recipient.id)}>
      {(scores) => <ScoredItems {...props} scores={scores} />}
    </Loaded>
  );
}

function ScoredItems({
  list,
  text,
  scores,
  onChoose,
}: CellarPicksProps & { scores: ScoresBySpirit }): ReactElement {
  const unit = useAppSelector(selectUnit);
  const items = useGivableItems(list, scores, text);

  function renderItem({ item }: { item: CellarItem }): ReactElement {
    const { id: cellarItemId, spiritId } = item;
    const pick = { ...item.spirit, score: scores[spiritId] };
    if (list === "wishlist")
      return <PickRow pick={pick} onPress={() => onChoose({ spiritId })} />;

    return (
      <PickRow pick={pick} onPress={() => onChoose({ spiritId, cellarItemId })}>
        <Caption>{describeLevel(item, unit)}</Caption>
      </PickRow>
    );
  }

  return (
    <RowList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListEmptyComponent={
        <MessageView
          icon={list === "wishlist" ? "heart-outline" : "bottle-wine-outline"}
          title={text === "" ? "Nothing to give here" : "No bottle matches"}
          message="You can give any bottle from the Catalog tab."
        />
      }
    />
  );
}
