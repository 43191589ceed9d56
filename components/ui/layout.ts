import { StyleSheet } from "react-native";

import { GUTTER } from "./theme";

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  hug: { alignSelf: "flex-start" },
  hidden: { display: "none" },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "flex-start", gap: 12 },
  wrap: { flexDirection: "row", flexWrap: "wrap", columnGap: 24 },
  centredWrap: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 28 },
  gutters: { paddingHorizontal: GUTTER.weather },
});
