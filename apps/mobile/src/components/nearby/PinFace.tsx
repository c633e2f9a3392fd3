import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import type { Cluster } from "@/lib/nearby/clusters";
import { layout, RADIUS, SPACE } from "@/styles/layout";

/** A glass for one spot, and for a group the number of its spots. */
export function PinFace({ cluster }: { cluster: Cluster }): ReactElement {
  const { colors } = useTheme();
  const disc = [
    layout.centred,
    styles.disc,
    { backgroundColor: colors.primary, borderColor: colors.primaryContainer },
  ];

  if (cluster.kind === "spot") {
    return (
      <View style={disc}>
        <Icon name="glass-tulip" size={18} colour="onPrimary" />
      </View>
    );
  }

  return (
    <View style={[disc, styles.group]}>
      <Text variant="labelLarge" colour="onPrimary">
        {cluster.spotCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { padding: SPACE.xs, borderRadius: RADIUS.pill, borderWidth: 3 },
  group: { minWidth: 44, minHeight: 44 },
});
