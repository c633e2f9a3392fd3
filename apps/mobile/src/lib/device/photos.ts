import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { LocalFile } from "./files";

/** An image as the camera or the library gives it: any format, any size. An unknown size is 0. */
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
    const editor = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > LONGEST_SIDE_PX)
      editor.resize(
        width > height
          ? { width: LONGEST_SIDE_PX }
          : { height: LONGEST_SIDE_PX },
      );
    const image = await editor.renderAsync();
    const saved = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: 0.85,
    });
    // Held until here, because Android cancels the work of one that is garbage-collected.
    editor.release();
    image.release();
    return { uri: saved.uri, name: "photo.jpg", type: "image/jpeg" };
  },
};
