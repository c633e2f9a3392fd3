// Each tab gets its own stack from this file, and the screens beside it open inside any of them.
export { ScreenStack as default } from "@/components/shell/ScreenStack";

// What lies behind a screen that a link opens.
export const unstable_settings = {
  explore: { anchor: "index" },
  scan: { anchor: "scan" },
  cellar: { anchor: "cellar" },
  cocktails: { anchor: "cocktails" },
  profile: { anchor: "profile" },
};
