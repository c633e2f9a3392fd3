import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { useDevice } from "@/contexts/device";
import type { LocalFile } from "@/lib/device/files";
import { RADIUS } from "@/styles/layout";
import { ServerPhoto } from "./ServerPhoto";

interface FramedPhotoProps {
  label: string;
  /** Kept on this phone, and not uploaded yet. */
  file?: LocalFile;
  url?: string;
}

/** A member's photo, whole and as wide as its parent. */
export function FramedPhoto({
  label,
  file,
  url,
}: FramedPhotoProps): ReactElement | null {
  const { colors } = useTheme();
  const { files } = useDevice();
  const kept = file && files.findKept(file);
  const props = {
    accessible: true,
    accessibilityLabel: label,
    contentFit: "contain" as const,
    style: [styles.photo, { backgroundColor: colors.surfaceVariant }],
  };

  if (kept) return <Image source={{ uri: kept.uri }} {...props} />;
  if (url) return <ServerPhoto url={url} {...props} />;
  return null;
}

const styles = StyleSheet.create({
  photo: { width: "100%", aspectRatio: 4 / 3, borderRadius: RADIUS.control },
});
