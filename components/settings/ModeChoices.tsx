import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MODES } from "@/advice/advice";

import { Choices } from "../ui/Choices";
import { Icon } from "../ui/Icon";
import { useChoice } from "./useChoice";

const ICONS = { city: "location-city", farmer: "agriculture" } as const;

export function ModeChoices({ label }: { label: string }): ReactNode {
  const { t } = useTranslation();
  const mode = useChoice("defaultMode");
  const options = MODES.map((value) => ({
    value,
    label: t(`mode.${value}`),
    testID: `mode-${value}`,
    picture: <Icon name={ICONS[value]} size={30} tone={value === mode.value ? "ink" : "muted"} />,
  }));
  return <Choices {...mode} label={label} options={options} hint={t(`mode.${mode.value}Hint`)} />;
}
