// Each tab gets its own stack from this file, and the screens beside it open inside any of them.
export { ScreenStack as default } from "@/components/shell/ScreenStack";

export const unstable_settings = { explore: { anchor: "index" } };
