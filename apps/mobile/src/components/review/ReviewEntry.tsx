import { capitalise } from "@copita/common/wording";
import { NOTE_KINDS } from "@copita/validators/review";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { FramedPhoto } from "@/components/FramedPhoto";
import { Tappable } from "@/components/Tappable";
import { Caption, Text } from "@/components/Text";
import { summariseAroma } from "@/lib/aroma-words";
import type { ReviewContent } from "@/store/reviews/content";
import { layout, SPACE, TOUCH_TARGET } from "@/styles/layout";
import { Stars } from "./Stars";

export interface ReviewEntryProps {
  picture: ReactNode;
  /** The author under a spirit, and the spirit under an author. */
  title: string;
  caption: string;
  content: ReviewContent;
  action: ReactNode;
  onPressTitle?: () => void;
}

export function ReviewEntry({
  picture,
  title,
  caption,
  content,
  action,
  onPressTitle,
}: ReviewEntryProps): ReactElement {
  const { colors } = useTheme();
  const heading = (
    <View style={[layout.row, styles.heading]}>
      {picture}
      <View style={layout.fill}>
        <Text variant="titleMedium">{title}</Text>
        <Caption>{caption}</Caption>
      </View>
    </View>
  );

  return (
    <View
      style={[
        styles.entry,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <View style={layout.row}>
        <View style={layout.fill}>
          {onPressTitle ? (
            <Tappable onPress={() => onPressTitle()}>{heading}</Tappable>
          ) : (
            heading
          )}
        </View>
        {action}
      </View>
      <Verdict content={content} />
    </View>
  );
}

function Verdict({ content }: { content: ReviewContent }): ReactElement {
  return (
    <>
      <View style={layout.wrappingRow}>
        <Stars rating={content.rating} />
        <Caption style={layout.shrink}>{summariseAroma(content.aroma)}</Caption>
      </View>
      {NOTE_KINDS.filter((kind) => content[kind]).map((kind) => (
        <Text key={kind}>
          <Text variant="titleMedium">{capitalise(kind)}: </Text>
          {content[kind]}
        </Text>
      ))}
      <FramedPhoto label="The review's photo" {...content.photo} />
    </>
  );
}

const styles = StyleSheet.create({
  entry: {
    gap: SPACE.sm,
    padding: SPACE.edge,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
  },
  heading: { gap: SPACE.md, minHeight: TOUCH_TARGET },
});
