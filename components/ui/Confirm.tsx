import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LinkButton, MainButton } from "./buttons";
import { EmptyState } from "./EmptyState";
import type { IconName } from "./Icon";
import { Screen } from "./Screen";

type Props = {
  title: string;
  icon?: IconName;
  question: string;
  hint: string;
  action: string;
  onConfirm: () => void;
  onCancel: () => void;
};

export function Confirm({
  title,
  icon = "delete-outline",
  question,
  hint,
  action,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      onBack={onCancel}
      footer={
        <>
          <MainButton testID="confirm" label={action} onPress={onConfirm} />
          <LinkButton centred size="header" label={t("action.cancel")} onPress={onCancel} />
        </>
      }
    >
      <EmptyState icon={icon} title={question} hint={hint} />
    </Screen>
  );
}
