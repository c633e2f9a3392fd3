import { countOf, formatCount } from "@copita/common/wording";
import type { Code, TradeShow } from "@copita/validators/code";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { Question } from "@/components/Question";
import { Caption, Text } from "@/components/Text";
import { useAttempt } from "@/hooks/use-attempt";
import { useEndCodeMutation } from "@/lib/api/codes";
import { formatDay } from "@/lib/days";
import { layout, SPACE } from "@/styles/layout";
import { KIND_LABELS } from "./kinds";

export function CodeCard({ code }: { code: Code }): ReactElement {
  const { kind, offer, uses, maxUses, tradeShow, hasExpired, expiresAt } = code;

  return (
    <View style={styles.margins}>
      <Card title={code.code} aside={<Caption>{KIND_LABELS[kind]}</Caption>}>
        <View>
          <Text>{offer}</Text>
          {tradeShow && <Caption>{describeShow(tradeShow)}</Caption>}
        </View>
        <ProgressBar share={uses / maxUses} />
        <Caption>
          {formatCount(uses)} of {countOf(maxUses, "use")} ·{" "}
          {hasExpired ? "Ended" : "Until"} {formatDay(expiresAt)}
        </Caption>
        {!hasExpired && (
          <View style={layout.wrappingRow}>
            <EndButton {...code} />
            {tradeShow && <SameShowButton {...tradeShow} />}
          </View>
        )}
      </Card>
    </View>
  );
}

function describeShow({ name, city, startDate }: TradeShow): string {
  return [name, city, formatDay(startDate)].join(" · ");
}

function SameShowButton({ id, ...params }: TradeShow): ReactElement {
  return (
    <Button
      kind="plain"
      isCompact
      label="New code for this show"
      onPress={() => router.navigate({ pathname: "/new-code", params })}
    />
  );
}

function EndButton({ id, code }: Code): ReactElement {
  const attempt = useAttempt();
  const [endCode, { isLoading }] = useEndCodeMutation();
  const [isAsking, setIsAsking] = useState(false);

  async function end(): Promise<void> {
    await attempt(() => endCode(id).unwrap());
    setIsAsking(false);
  }

  return (
    <>
      <Button
        kind="outlined"
        isCompact
        label="End now"
        accessibleName={`End now: ${code}`}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Question
          title={`End ${code}?`}
          message="Nobody can use it any more, and its offer ends for the members who have it."
          yesLabel="End code"
          isBusy={isLoading}
          onYes={end}
          onNo={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SPACE.edge, paddingBottom: SPACE.md },
});
