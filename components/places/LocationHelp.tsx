import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { LocationFault } from "@/services/services";
import { useApp } from "@/stores/hooks";

import { LinkButton } from "../ui/buttons";
import { Caption } from "../ui/Text";

/** Why there is no position, and how to get one. */
export function LocationHelp({ fault }: { fault: LocationFault }): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useApp().services.locator;
  const remedy = openSettings ? (
    <LinkButton role="link" label={t("location.openSettings")} onPress={openSettings} />
  ) : (
    <Caption>{t("location.browserSettings")}</Caption>
  );
  return (
    <View role="alert" aria-live="polite" style={{ gap: 8 }}>
      <Caption tone="caution">{t(`location.${fault}`)}</Caption>
      {fault === "denied" && remedy}
    </View>
  );
}
