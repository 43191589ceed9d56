import type { ReactNode } from "react";

import { Column, goBack, Screen } from "../ui/Screen";

export function SettingsPage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Screen title={title} onBack={goBack}>
      <Column>{children}</Column>
    </Screen>
  );
}
