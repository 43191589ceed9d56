import { useFocusEffect, useIsFocused } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useApp } from "@/stores/hooks";
import type { Notice } from "@/stores/noticeStore";

import { useAnnouncement } from "./Announced";
import { IconButton, LinkButton } from "./buttons";
import { usePalette } from "./look";
import { Caption, Text } from "./Text";

export function NoticeBar(): ReactNode {
  const { notice } = useStore(useApp().notices);
  return useIsFocused() && notice && <Message notice={notice} />;
}

function Message({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const { notices } = useApp();
  const { message, quote, undo } = notice;
  const text = typeof message === "string" ? t(message) : message.text;
  useAnnouncement(text);
  useFocusEffect(useCallback(() => () => notices.leave(notice), [notices, notice]));

  return (
    <View role="alert" style={[styles.bar, { borderColor: usePalette().ink }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.text}>
        <Text size="label">{text}</Text>
        {quote && <Caption selectable>{quote}</Caption>}
      </ScrollView>
      <View style={styles.actions}>
        {undo && (
          <LinkButton
            label={t("action.undo")}
            size="body"
            onPress={() => {
              notices.dismiss();
              undo();
            }}
          />
        )}
        <IconButton icon="close" label={t("action.close")} onPress={notices.dismiss} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: 12,
    maxHeight: "45%",
    borderTopWidth: 2,
    paddingLeft: 24,
    paddingRight: 10,
  },
  text: { flexGrow: 1, justifyContent: "center", gap: 8, paddingVertical: 12 },
  actions: { flexDirection: "row", alignItems: "flex-start", paddingVertical: 4 },
});
