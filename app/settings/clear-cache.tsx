import { router } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { Confirm } from "@/components/ui/Confirm";
import { goBack } from "@/components/ui/Screen";
import { useApp } from "@/stores/hooks";

export default function ClearCache(): ReactNode {
  const { t } = useTranslation();
  const { forecasts, notices } = useApp();

  // Said on the way out, so that the notice belongs to the screen that is returned to.
  const isCleared = useRef(false);
  useEffect(
    () => () => {
      if (isCleared.current) notices.show({ message: "settings.cleared" });
    },
    [notices],
  );

  async function clear(): Promise<void> {
    await forecasts.clear();
    isCleared.current = true;
    router.dismissTo("/settings");
  }

  return (
    <Confirm
      title={t("settings.clearCache")}
      question={t("settings.clearQuestion")}
      hint={t("settings.clearHint")}
      action={t("settings.clearCache")}
      onConfirm={() => clear().catch(notices.reportFailedSave)}
      onCancel={goBack}
    />
  );
}
