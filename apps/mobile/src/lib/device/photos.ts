import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { LocalFile } from "./files";

/** An image as the camera or the library gives it: any format, any size. */
export interface Picture {
  uri: string;
  width: number;
  height: number;
}

export interface Photos {
  /** Null if the member closes the picker. */
  choose(): Promise<Picture | null>;
  /** A JPEG that is small enough to upload. The server cannot read an iPhone's HEIC. */
  shrink(picture: Picture): Promise<LocalFile>;
}

const LONGEST_SIDE_PX = 1600;

export const phonePhotos: Photos = {
  async choose() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
    return assets?.[0] ?? null;
  },

  async shrink({ uri, width, height }) {
    const size =
      width > height
        ? { width: Math.min(width, LONGEST_SIDE_PX) }
        : { height: Math.min(height, LONGEST_SIDE_PX) };
    const image = await ImageManipulator.manipulate(uri)
      .resize(size)
      .renderAsync();
    const saved = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: 0.85,
    });
    return { uri: saved.uri, name: "photo.jpg", type: "image/jpeg" };
  },
};
