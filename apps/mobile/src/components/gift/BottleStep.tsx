import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { MemberLine } from "@/components/member/MemberLine";
import { SearchBox } from "@/components/SearchBox";
import { Segments } from "@/components/Segments";
import { OfflineView } from "@/components/StatusViews";
import { useAppSelector } from "@/store/hooks";
import { selectIsOnline } from "@/store/network";
import { layout } from "@/styles/layout";
import { CatalogPicks } from "./CatalogPicks";
import { CellarPicks } from "./CellarPicks";
import { IdeaPicks } from "./IdeaPicks";
import type { PicksProps } from "./PickRow";

const PLAIN_SOURCES = [
  { value: "collection", label: "My cellar" },
  { value: "wishlist", label: "My wishlist" },
  { value: "catalog", label: "Catalog" },
] as const;
const ALL_SOURCES = [
  { value: "ideas", label: "Ideas" },
  ...PLAIN_SOURCES,
] as const;

type Source = (typeof ALL_SOURCES)[number]["value"];

export function BottleStep(props: PicksProps): ReactElement {
  const { sharesTaste } = props.recipient;
  const isOnline = useAppSelector(selectIsOnline);
  const sources = sharesTaste ? ALL_SOURCES : PLAIN_SOURCES;
  const [source, setSource] = useState<Source>(sources[0].value);

  return (
    <>
      <MemberLine
        lead="To"
        member={props.recipient}
        detail={
          sharesTaste
            ? "Scores show what suits their taste"
            : "Keeps their taste private"
        }
      />
      <Segments<Source>
        segments={sources}
        chosen={source}
        onChoose={setSource}
      />
      {isOnline ? <Picks {...props} source={source} /> : <OfflineView />}
    </>
  );
}

function Picks({
  source,
  ...props
}: PicksProps & { source: Source }): ReactElement {
  const [text, setText] = useState("");
  if (source === "ideas") return <IdeaPicks {...props} />;

  return (
    <>
      <View style={layout.page}>
        <SearchBox label="Search spirits" text={text} onChangeText={setText} />
      </View>
      {source === "catalog" ? (
        <CatalogPicks {...props} text={text} />
      ) : (
        <CellarPicks key={source} {...props} list={source} text={text} />
      )}
    </>
  );
}
