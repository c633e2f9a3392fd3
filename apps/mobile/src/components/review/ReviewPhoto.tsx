import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { ServerPhoto } from "@/components/ServerPhoto";
import { useDevice } from "@/contexts/device";
import type { ReviewContent } from "@/store/reviews/content";
import { RADIUS } from "@/styles/layout";

export function ReviewPhoto({
  photo,
}: Pick<ReviewContent, "photo">): ReactElement | null {
  const { colors } = useTheme();
  const { files } = useDevice();
  const file = photo.file && files.findKept(photo.file);
  const props = {
    accessible: true,
    accessibilityLabel: "The review's photo",
    contentFit: "contain" as const,
    style: [styles.photo, { backgroundColor: colors.surfaceVariant }],
  };

  if (file) return <Image source={{ uri: file.uri }} {...props} />;
  if (photo.url) return <ServerPhoto url={photo.url} {...props} />;
  return null;
}

const styles = StyleSheet.create({
  photo: { width: "100%", aspectRatio: 4 / 3, borderRadius: RADIUS.control },
});
