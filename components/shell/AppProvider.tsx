import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";

import type { Services } from "@/services/services";
import { createApp } from "@/stores/app";
import { AppContext } from "@/stores/hooks";
import { openApp } from "@/stores/lifecycle";

import { Appearance } from "./Appearance";
import { loadFonts } from "./fonts";
import { StorageTrouble } from "./StorageTrouble";

type Props = { services: Services; children: ReactNode };

/** Opens what is stored before it shows anything, so that no default can be saved over it. */
export function AppProvider({ services, children }: Props): ReactNode {
  const [app] = useState(() => createApp(services));
  const [stage, setStage] = useState<"opening" | "open" | "unreadable">("opening");

  useEffect(() => {
    if (stage !== "opening") return SplashScreen.hide();
    SplashScreen.setOptions({ duration: 0 });
    Promise.all([openApp(app), loadFonts()]).then(
      () => setStage("open"),
      () => setStage("unreadable"),
    );
  }, [app, stage]);

  if (stage === "opening") return null;
  return (
    <AppContext value={app}>
      <Appearance>
        {stage === "open" ? children : <StorageTrouble onRetry={() => setStage("opening")} />}
      </Appearance>
    </AppContext>
  );
}
