import { foldText } from "@copita/common/fold";
import { describeKind } from "@copita/common/styles";
import type { Bottling } from "./bottling";
import type { Description } from "./describe";

/** Of different bottles with one name, the first keeps it and the rest say how they differ. */
export function tellNamesakesApart(
  described: Map<Bottling, Description>,
): Map<Bottling, Description> {
  const holders = new Map<string, Description>();
  return new Map(
    [...described].map(([bottling, description]) => {
      const { name, type, abvPct } = description;
      const holder = holders.get(foldText(name));
      if (!holder) {
        holders.set(foldText(name), description);
        return [bottling, description];
      }
      const differsInStrength =
        abvPct && type === holder.type && abvPct !== holder.abvPct;
      const difference = differsInStrength
        ? `${abvPct}%`
        : describeKind(description);
      return [bottling, { ...description, name: `${name} (${difference})` }];
    }),
  );
}
