import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "./look";

/** The mark of whatever is selected. */
export function Underline({
  shown = true,
  children,
}: {
  shown?: boolean;
  children: ReactNode;
}): ReactNode {
  const { ink } = usePalette();
  return (
    <View style={[styles.line, { borderColor: shown ? ink : "transparent" }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: "flex-start", maxWidth: "100%", borderBottomWidth: 2 },
});
