import { spiritFactsSchema } from "@copita/validators/spirit";
import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/Banner";
import { SpiritRow } from "@/components/spirit/SpiritRow";
import { useDebounced } from "@/hooks/use-debounced";
import { useLikelyTwinsQuery } from "@/lib/api/suggestions";
import { layout } from "@/styles/layout";

const TWINS_SHOWN = 3;

interface LikelyTwinsProps {
  name: string;
  onOpen: (spiritId: string) => void;
}

/** A hint and never a refusal: another year or batch is another spirit. */
export function LikelyTwins({
  name,
  onOpen,
}: LikelyTwinsProps): ReactElement | null {
  const settledName = spiritFactsSchema.shape.name.safeParse(
    useDebounced(name),
  ).data;
  const twins = useLikelyTwinsQuery(settledName ?? skipToken).data?.items ?? [];
  if (!settledName || twins.length === 0) return null;

  return (
    <View style={layout.edgeToEdge}>
      <Banner
        icon="lightbulb-outline"
        message="Is it one of these? If not, carry on."
      />
      {twins.slice(0, TWINS_SHOWN).map((spirit) => (
        <SpiritRow
          key={spirit.id}
          spirit={spirit}
          aside={null}
          onPress={({ id }) => onOpen(id)}
        />
      ))}
    </View>
  );
}
