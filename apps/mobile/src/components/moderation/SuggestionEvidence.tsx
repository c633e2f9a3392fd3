import { printedBarcode } from "@copita/common/barcode";
import type { QueuedSuggestion } from "@copita/validators/moderation";
import type { ReactElement } from "react";
import { CardFrame } from "@/components/Card";
import { FramedPhoto } from "@/components/FramedPhoto";
import { MemberButton } from "@/components/member/MemberLine";
import { SpiritRow } from "@/components/spirit/SpiritRow";
import { Text } from "@/components/Text";

export function SuggestionEvidence({
  suggestion: { author, spirit, barcode, photoUrl },
}: {
  suggestion: QueuedSuggestion;
}): ReactElement {
  return (
    <>
      <CardFrame>
        <SpiritRow spirit={spirit} aside={null}>
          {barcode && (
            <Text variant="labelMedium">Barcode {printedBarcode(barcode)}</Text>
          )}
        </SpiritRow>
        <MemberButton member={author} lead="From" />
      </CardFrame>
      {photoUrl && (
        <FramedPhoto label="The suggestion's photo" url={photoUrl} />
      )}
    </>
  );
}
