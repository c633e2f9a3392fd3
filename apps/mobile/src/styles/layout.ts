import { StyleSheet } from "react-native";

export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  edge: 16,
  lg: 24,
  xl: 32,
} as const;
export const RADIUS = { control: 12, card: 16, pill: 28 } as const;
export const TOUCH_TARGET = 48;
/** Titles are large already, and at full scale they would leave no room for what they head. */
export const TITLE_SCALE_LIMIT = 1.4;
export const MOTION_MS = 200;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centred: { alignItems: "center", justifyContent: "center" },
  centredText: { textAlign: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  /** A small icon and its words. */
  tightRow: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  wrappingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACE.sm,
  },
  page: { padding: SPACE.edge, gap: SPACE.md },
  /** Lets rows reach the edges of the card or sheet that holds them. */
  edgeToEdge: { marginHorizontal: -SPACE.edge },
});
