import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { LocationFault } from "@/services/services";
import { useApp } from "@/stores/hooks";

import { Announced } from "../ui/Announced";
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
    <View style={{ gap: 8 }}>
      <Announced size="label" tone="caution">
        {t(`location.${fault}`)}
      </Announced>
      {fault === "denied" && remedy}
    </View>
  );
}
