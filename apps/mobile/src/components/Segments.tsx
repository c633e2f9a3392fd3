import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useChosenInView } from "@/hooks/use-chosen-in-view";
import { TAB_LIST } from "@/lib/tab-list";
import { layout, SPACE, TOUCH_TARGET } from "@/styles/layout";
import { Tally } from "./Tally";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface SegmentsProps<Value> {
  segments: readonly { value: Value; label: string; count?: number }[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

/** Underlined tabs within a screen. They scroll sideways when large text needs the room. */
export function Segments<Value extends string>({
  segments,
  chosen,
  onChoose,
}: SegmentsProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { stripRef, notePlace } = useChosenInView(chosen);

  return (
    <View style={[styles.bar, { borderColor: colors.outlineVariant }]}>
      <ScrollView
        ref={stripRef}
        {...TAB_LIST}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
      >
        {segments.map(({ value, label, count = 0 }) => (
          <Tappable
            key={value}
            role="tab"
            aria-selected={value === chosen}
            onLayout={(event) => notePlace(value, event)}
            onPress={() => onChoose(value)}
            style={[
              layout.row,
              styles.segment,
              value === chosen && { borderColor: colors.primary },
            ]}
          >
            <Text
              variant="labelMedium"
              colour={value === chosen ? "primary" : "onSurfaceVariant"}
            >
              {label}
            </Text>
            <Tally count={count} />
          </Tappable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  segments: { flexGrow: 1, paddingHorizontal: SPACE.sm },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACE.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
    borderBottomWidth: 3,
    borderColor: "transparent",
  },
});
