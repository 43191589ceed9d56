import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApp } from "@/stores/hooks";

import { LinkButton } from "../ui/buttons";
import { layout } from "../ui/layout";

export const OPEN_METEO_URL = "https://open-meteo.com/";

/** The data's licence asks for this link wherever the data is shown. */
export function Credit(): ReactNode {
  const { t } = useTranslation();
  const { services } = useApp();
  return (
    <LinkButton
      centred
      role="link"
      size="small"
      tone="muted"
      label={t("forecast.credit")}
      onPress={() => services.openLink(OPEN_METEO_URL)}
      style={layout.gutters}
    />
  );
}
