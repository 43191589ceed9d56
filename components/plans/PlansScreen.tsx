import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApp, usePlans } from "@/stores/hooks";
import { MAX_PLANS } from "@/stores/plan";

import { StorageTrouble } from "../shell/StorageTrouble";
import { IconButton, MainButton } from "../ui/buttons";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { PlanList } from "./PlanList";

export function PlansScreen(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const { value: plans, status } = usePlans();

  function add(): void {
    if (plans.length < MAX_PLANS) router.navigate("/plans/new");
    else app.notices.show({ message: { text: t("plans.limit", { limit: MAX_PLANS }) } });
  }

  const isEmpty = status === "ready" && plans.length === 0;
  const addButton = { testID: "add-plan", label: t("plans.add"), onPress: add };
  return (
    <Screen
      title={t("tab.plans")}
      action={plans.length > 0 && <IconButton icon="add" {...addButton} />}
    >
      {status === "unreadable" && (
        <StorageTrouble onRetry={() => app.plans.load().catch(() => undefined)} />
      )}
      {isEmpty && (
        <EmptyState icon="event-available" title={t("plans.empty")} hint={t("plans.emptyHint")}>
          <MainButton {...addButton} />
        </EmptyState>
      )}
      {plans.length > 0 && <PlanList plans={plans} />}
    </Screen>
  );
}
