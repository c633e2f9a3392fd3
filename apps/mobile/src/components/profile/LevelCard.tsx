import { levelProgress } from "@copita/common/lxr";
import { formatCount } from "@copita/common/wording";
import type { User } from "@copita/validators/user";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ProgressBar } from "@/components/ProgressBar";
import { Tappable } from "@/components/Tappable";
import { Caption, Text } from "@/components/Text";
import { layout } from "@/styles/layout";

export function LevelCard({
  user: { lxr, level },
}: {
  user: User;
}): ReactElement {
  const { share, lxrToNext } = levelProgress(lxr);

  return (
    <Tappable
      accessibilityHint="Shows how you earn LXR"
      onPress={() => router.navigate("/lxr")}
    >
      <Card
        title={`Level ${level}`}
        aside={
          <Text variant="titleMedium" colour="primary">
            {formatCount(lxr)} LXR
          </Text>
        }
      >
        <ProgressBar share={share} />
        <View style={layout.row}>
          <Caption style={layout.fill}>
            {formatCount(lxrToNext)} LXR to level {level + 1}
          </Caption>
          <Icon name="chevron-right" />
        </View>
      </Card>
    </Tappable>
  );
}
