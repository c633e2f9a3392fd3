import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Page } from "@/components/Page";
import { Heading, Text } from "@/components/Text";
import { layout, SPACE } from "@/styles/layout";
import { CopitaGlass } from "./CopitaGlass";

interface WelcomePageProps {
  title: string;
  lead: string;
  children: ReactNode;
}

/** The frame of each step before a member is signed in. */
export function WelcomePage({
  title,
  lead,
  children,
}: WelcomePageProps): ReactElement {
  const { top } = useSafeAreaInsets();

  return (
    <View style={[layout.fill, { paddingTop: top }]}>
      <Page>
        <View style={[layout.centred, styles.greeting]}>
          <CopitaGlass size={104} />
          <Heading variant="headlineLarge" style={layout.centredText}>
            {title}
          </Heading>
          <Text colour="onSurfaceVariant" style={layout.centredText}>
            {lead}
          </Text>
        </View>
        {children}
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { flexGrow: 1, gap: SPACE.sm, paddingBottom: SPACE.sm },
});
