import type { SpiritSummary } from "@copita/validators/spirit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { BottleTile } from "@/components/bottle/BottleTile";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Caption } from "@/components/Text";
import { useDevice } from "@/contexts/device";
import { useAttempt } from "@/hooks/use-attempt";
import {
  useFixSpiritMutation,
  useUploadImageMutation,
} from "@/lib/api/moderation";
import { layout } from "@/styles/layout";

export function SpiritImageCard({
  spirit,
}: {
  spirit: SpiritSummary;
}): ReactElement {
  const { photos } = useDevice();
  const attempt = useAttempt();
  const [uploadImage, { isLoading }] = useUploadImageMutation();
  const [fixSpirit] = useFixSpiritMutation();

  function setImage(imageUrl: string | null): Promise<void> {
    return fixSpirit({ id: spirit.id, imageUrl }).unwrap();
  }

  async function chooseImage(): Promise<void> {
    const picture = await photos.choose();
    if (!picture) return;
    const { url } = await uploadImage(await photos.shrink(picture)).unwrap();
    await setImage(url);
  }

  return (
    <Card title="Image">
      <View style={layout.wrappingRow}>
        <BottleTile spirit={spirit} />
        <Button
          kind="outlined"
          isCompact
          label="Choose photo"
          isBusy={isLoading}
          onPress={() => attempt(chooseImage)}
        />
        {spirit.imageUrl && (
          <Button
            kind="danger"
            isCompact
            label="Remove"
            onPress={() => attempt(() => setImage(null))}
          />
        )}
      </View>
      <Caption>
        Every member sees it at once. Use only a photo that Copita may publish.
      </Caption>
    </Card>
  );
}
