import type { Files, LocalFile } from "@/lib/device/files";
import type { Photos } from "@/lib/device/photos";
import type { TokenStore } from "@/lib/device/token-store";

export function createMemoryTokenStore(): TokenStore {
  let stored: string | null = null;
  return {
    read: async () => stored,
    save: async (token) => void (stored = token),
    clear: async () => void (stored = null),
  };
}

interface MemoryFiles extends Files {
  /** Sets what the picker gives from now on. */
  offer(name: string, content: BlobPart): void;
  shared: Parameters<Files["share"]>[0][];
}

export function createMemoryFiles(): MemoryFiles {
  const contents = new Map<string, BlobPart>();
  const shared: MemoryFiles["shared"] = [];
  let offered: LocalFile | null = null;

  return {
    shared,
    offer(name, content) {
      offered = { uri: name, name, type: "application/octet-stream" };
      contents.set(name, content);
    },
    async attach(form, field, { uri, name }) {
      const content = contents.get(uri);
      if (content === undefined) throw new Error(`There is no file at ${uri}`);
      form.append(field, new File([content], name));
    },
    choose: async () => offered,
    share: async (file) => void shared.push(file),
    keep: async (file) => file,
    findKept: (kept) => (contents.has(kept.uri) ? kept : null),
    discard: ({ uri }) => void contents.delete(uri),
    discardAll: () => contents.clear(),
  };
}

interface MemoryPhotos extends Photos {
  /** Sets what the camera and the library give from now on. The stand-in recognizer answers by the name. */
  offer(name: string): void;
}

export function createMemoryPhotos(
  files: MemoryFiles,
  image: BlobPart,
): MemoryPhotos {
  return {
    offer: (name) => files.offer(name, image),
    async choose() {
      const file = await files.choose([]);
      return file && { uri: file.uri, width: 1, height: 1 };
    },
    shrink: async ({ uri }) => ({ uri, name: uri, type: "image/jpeg" }),
  };
}
