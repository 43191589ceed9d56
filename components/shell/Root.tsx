import { type ReactNode, useEffect, useState } from "react";

import type { Services } from "@/services/services";

import { FirstGlance } from "../home/FirstGlance";
import { AppProvider } from "./AppProvider";

/** The whole app, on whichever services an entry point hands in. */
export function Root({ services }: { services: Services }): ReactNode {
  return (
    <AppProvider services={services}>
      {services.opensAtHome() && <FirstGlance />}
      <ScreensAfterFirstFrame />
    </AppProvider>
  );
}

/** The router takes longer to load than all else at the start, so the verdict goes ahead of it. */
function ScreensAfterFirstFrame(): ReactNode {
  const [screens, setScreens] = useState<ReactNode>();
  useEffect(() => {
    const frame = requestAnimationFrame(async () => {
      const { Screens } = await import("./Screens");
      setScreens(<Screens />);
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return screens;
}
