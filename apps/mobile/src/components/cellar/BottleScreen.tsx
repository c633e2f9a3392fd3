import type { CellarItem } from "@copita/validators/cellar";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { useBottleActions } from "@/hooks/cellar/use-bottle-actions";
import { actionsFor, BOTTLE_ACTIONS } from "@/lib/cellar/actions";
import { BottleDetails } from "./BottleDetails";
import { BottleHeader } from "./BottleHeader";
import { BottleMenu } from "./BottleMenu";
import { BottlePromptView } from "./BottlePromptView";
import { PourHistory } from "./PourHistory";
import { RoutedBottle } from "./RoutedBottle";

export function BottleScreen(): ReactElement {
  return (
    <Screen title="Bottle">
      <RoutedBottle>{(item) => <BottlePage item={item} />}</RoutedBottle>
    </Screen>
  );
}

function BottlePage({ item }: { item: CellarItem }): ReactElement {
  const { perform, prompt } = useBottleActions();
  const [mainAction, ...otherActions] = actionsFor(item);

  return (
    <>
      {item.isReserved && (
        <Banner
          icon="gift-outline"
          message="Reserved for a gift that awaits an answer."
          action={
            <Button
              isCompact
              kind="plain"
              label="See gift"
              onPress={() => router.navigate("/gift-inbox?box=sent")}
            />
          }
        />
      )}
      <Page>
        <BottleHeader item={item} />
        {mainAction && (
          <Button
            label={BOTTLE_ACTIONS[mainAction].label}
            onPress={() => perform(mainAction, item)}
          />
        )}
        <BottleDetails item={item} />
        <BottleMenu item={item} actions={otherActions} onAction={perform} />
        {item.pours.length > 0 && <PourHistory item={item} />}
      </Page>
      {prompt && <BottlePromptView prompt={prompt} onDeleted={router.back} />}
    </>
  );
}
