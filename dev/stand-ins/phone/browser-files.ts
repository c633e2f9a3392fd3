import { type Files, phoneFiles } from "@/lib/device/files";

export const browserFiles: Files = {
  async attach(form, field, { uri, name }) {
    const reply = await fetch(uri);
    form.append(field, await reply.blob(), name);
  },

  choose: phoneFiles.choose,

  async share({ name, type, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type }));
    link.download = name;
    link.click();
  },

  keep: async (file) => file,
  findKept: (kept) => kept,
  discard: () => {},
  discardAll: () => {},
};
