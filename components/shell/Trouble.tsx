import { type ErrorBoundaryProps, router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LinkButton, MainButton } from "../ui/buttons";
import { EmptyState } from "../ui/EmptyState";
import { goBack, Screen } from "../ui/Screen";

const goHome = (): void => router.dismissTo("/");

export function NotFound({ what = "notFound" }: { what?: "notFound" | "noDay" }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title="Plainsky" onBack={goBack}>
      <EmptyState icon="explore-off" title={t(`trouble.${what}`)} hint={t(`trouble.${what}Hint`)}>
        <MainButton label={t("action.goHome")} onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}

export function Crashed({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      testID="crashed"
      icon="error-outline"
      title={t("trouble.crashed")}
      hint={t("trouble.crashedHint")}
    >
      <MainButton
        label={t("action.goHome")}
        onPress={() => {
          goHome();
          void retry();
        }}
      />
      <LinkButton centred size="header" label={t("action.retry")} onPress={retry} />
    </EmptyState>
  );
}
