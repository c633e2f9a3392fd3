import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { PagedRows } from "@/components/PagedRows";
import { MessageView } from "@/components/StatusViews";
import { useCodesInfiniteQuery } from "@/lib/api/codes";
import { layout } from "@/styles/layout";
import { CodeCard } from "./CodeCard";

/** Moderation's list of codes. It fills the rest of its screen. */
export function CodeManager(): ReactElement {
  return (
    <PagedRows
      query={useCodesInfiniteQuery()}
      ListHeaderComponent={
        <View style={layout.page}>
          <Button
            icon="plus"
            label="New code"
            onPress={() => router.navigate("/new-code")}
          />
        </View>
      }
      // The key keeps a recycled card from carrying its open question over to another code.
      renderItem={({ item }) => <CodeCard key={item.id} code={item} />}
      empty={
        <MessageView
          icon="ticket-confirmation-outline"
          title="No codes yet"
          message="Create one for a promotion, a referral or a trade show."
        />
      }
    />
  );
}
