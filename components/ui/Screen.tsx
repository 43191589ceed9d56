import { router } from "expo-router";
import { createContext, type ReactNode, use } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Condition } from "@/advice/condition";

import { Header, type HeaderProps } from "./Header";
import { layout } from "./layout";
import { Tinted, usePalette } from "./look";
import { NoticeBar } from "./NoticeBar";
import { CONDITION_COLOURS, GUTTER } from "./theme";
import { WhileShown } from "./WhileShown";

/** True above the tab bar, which keeps clear of the home bar itself. */
export const AboveTabs = createContext(false);

type Props = HeaderProps & {
  /** Colours the header. */
  condition?: Condition;
  /** Stays in sight under the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Screen({ condition, footer, children, ...header }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const frame = { backgroundColor: usePalette().page, paddingBottom: use(AboveTabs) ? 0 : bottom };
  return (
    <View role="main" style={[layout.fill, frame]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <Tinted palette={condition && CONDITION_COLOURS[condition]}>
          <Header {...header} />
        </Tinted>
        <View style={layout.fill}>
          <WhileShown>{children}</WhileShown>
        </View>
        <NoticeBar />
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A scrolling column of fields or choices. */
export function Column({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
      {children}
    </ScrollView>
  );
}

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingHorizontal: GUTTER.weather, paddingTop: 8, paddingBottom: 20 },
  column: { gap: 20, paddingHorizontal: GUTTER.choices, paddingTop: 16, paddingBottom: 24 },
});
