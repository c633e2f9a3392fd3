import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { MessageView } from "@/components/StatusViews";
import type { BottleSegment } from "@/lib/cellar/arrange";
import { selectCellarItems } from "@/store/cellar/selectors";
import { selectIsCellarLoaded } from "@/store/cellar/slice";
import { useAppSelector } from "@/store/hooks";
import { FirstLoad } from "./FirstLoad";

interface EmptySegmentProps {
  segment: BottleSegment;
  onShowCollection: () => void;
  onShowFinished: () => void;
}

export function EmptySegment({
  segment,
  onShowCollection,
  onShowFinished,
}: EmptySegmentProps): ReactElement {
  const isLoaded = useAppSelector(selectIsCellarLoaded);
  const items = useAppSelector(selectCellarItems);
  if (!isLoaded) return <FirstLoad />;

  switch (segment) {
    case "collection":
      return (
        <MessageView
          icon="bottle-wine-outline"
          title="Your shelves are empty"
          message="Scan your first bottle, or bring your whole collection in from a spreadsheet."
        >
          <Button
            label="Scan a bottle"
            onPress={() => router.navigate("/scan")}
          />
          <Button
            kind="outlined"
            label="Import a spreadsheet"
            onPress={() => router.navigate("/import")}
          />
          {items.some(({ state }) => state === "finished") && (
            <Button
              kind="plain"
              label="Show finished bottles"
              onPress={onShowFinished}
            />
          )}
        </MessageView>
      );
    case "open":
      return (
        <MessageView
          icon="glass-tulip"
          title="Nothing is open"
          message="Open a bottle from your collection to keep track of what is left in it."
        >
          <Button label="See my collection" onPress={onShowCollection} />
        </MessageView>
      );
    case "wishlist":
      return (
        <MessageView
          icon="heart-outline"
          title="No wishes yet"
          message="Tap the heart on a spirit's page to keep it here."
        >
          <Button
            label="Explore the catalog"
            onPress={() => router.navigate("/")}
          />
        </MessageView>
      );
  }
}
