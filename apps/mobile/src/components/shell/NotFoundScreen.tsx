import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { MessageView } from "@/components/StatusViews";

export function NotFoundScreen(): ReactElement {
  return (
    <MessageView
      icon="link-variant-off"
      title="Nothing here"
      message="That link does not lead anywhere in Copita."
    >
      <Button label="Go to the start" onPress={() => router.replace("/")} />
    </MessageView>
  );
}
