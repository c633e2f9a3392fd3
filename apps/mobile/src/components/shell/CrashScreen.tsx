import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { Surface } from "react-native-paper";
import { Button } from "@/components/Button";
import { MessageView } from "@/components/StatusViews";
import { layout } from "@/styles/layout";
import { Themed } from "./Themed";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Themed>
      <Surface style={layout.fill}>
        <MessageView
          icon="glass-fragile"
          title="Something broke"
          message="Your cellar and anything waiting to sync are safe."
        >
          <Button label="Try again" onPress={retry} />
        </MessageView>
      </Surface>
    </Themed>
  );
}
