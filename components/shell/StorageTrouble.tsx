import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MainButton } from "../ui/buttons";
import { EmptyState } from "../ui/EmptyState";

export function StorageTrouble({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="error-outline"
      title={t("trouble.unreadable")}
      hint={t("trouble.unreadableHint")}
    >
      <MainButton label={t("action.retry")} onPress={onRetry} />
    </EmptyState>
  );
}
