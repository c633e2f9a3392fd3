import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";

export interface LocalFile {
  uri: string;
  name: string;
  /** The MIME type. */
  type: string;
}

declare global {
  interface FormData {
    /** React Native's FormData takes a file's address, and reads it when the request is sent. */
    append(name: string, value: LocalFile): void;
  }
}

export interface Files {
  attach(form: FormData, field: string, file: LocalFile): Promise<void>;
  /** Opens the system's file picker. Null if the member closes it. */
  choose(types: string[]): Promise<LocalFile | null>;
  /** Opens the share sheet with a new text file. */
  share(file: { name: string; type: string; text: string }): Promise<void>;
  /** Copies a file out of the cache, which the system may empty at any time. */
  keep(file: LocalFile): Promise<LocalFile>;
  /** A kept file at its present address, or null if it is gone. iOS moves an app's folders on update. */
  findKept(kept: LocalFile): LocalFile | null;
  discard(kept: LocalFile): void;
  /** Every file and photo that the account has left on the phone. */
  discardAll(): void;
}

/** Where Expo's modules put the files that they hand us. Nothing else deletes them until storage runs low. */
const HANDED_FILE_FOLDERS = [
  "Camera",
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
];

function keptFolder(): Directory {
  return new Directory(Paths.document, "kept");
}

function keptFile({ uri }: LocalFile): File {
  return new File(keptFolder(), Paths.basename(uri));
}

function sharedFolder(): Directory {
  return new Directory(Paths.cache, "shared");
}

function newFileIn(folder: Directory, name: string): File {
  folder.create({ idempotent: true });
  return new File(folder, name);
}

function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const phoneFiles: Files = {
  attach: async (form, field, file) => form.append(field, file),

  async choose(types) {
    const { assets } = await getDocumentAsync({ type: types });
    const chosen = assets?.[0];
    if (!chosen) return null;
    return {
      uri: chosen.uri,
      name: chosen.name,
      type: chosen.mimeType ?? "application/octet-stream",
    };
  },

  async share({ name, type, text }) {
    const file = newFileIn(sharedFolder(), name);
    file.write(text);
    await shareAsync(file.uri, { mimeType: type });
  },

  async keep(file) {
    const copy = newFileIn(keptFolder(), `${randomUUID()}-${file.name}`);
    await new File(file.uri).copy(copy);
    return { ...file, uri: copy.uri };
  },

  findKept(kept) {
    const { exists, uri } = keptFile(kept);
    return exists ? { ...kept, uri } : null;
  },

  discard: (kept) => deleteIfThere(keptFile(kept)),

  discardAll() {
    const handed = HANDED_FILE_FOLDERS.map(
      (name) => new Directory(Paths.cache, name),
    );
    [keptFolder(), sharedFolder(), ...handed].forEach(deleteIfThere);
    void Image.clearDiskCache();
  },
};
