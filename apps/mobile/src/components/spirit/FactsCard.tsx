import { describeKind } from "@copita/common/styles";
import { countOf } from "@copita/common/wording";
import type { SpiritFacts } from "@copita/validators/spirit";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { FactLines } from "@/components/FactLines";
import { describeOrigin } from "./origin";

export function FactsCard({ spirit }: { spirit: SpiritFacts }): ReactElement {
  const { producer, abvPct, ageYears } = spirit;
  const facts = {
    Type: describeKind(spirit),
    Producer: producer,
    Origin: describeOrigin(spirit),
    ABV: abvPct ? `${abvPct}%` : null,
    Age: ageYears ? countOf(ageYears, "year") : null,
  };

  return (
    <Card title="Details">
      <FactLines facts={facts} />
    </Card>
  );
}
