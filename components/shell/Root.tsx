import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import type { Services } from "@/services/services";

import { AppProvider } from "./AppProvider";

const routes = require.context("../../app");

/** The whole app, on whichever services an entry point hands in. */
export function Root({ services }: { services: Services }): ReactNode {
  return (
    <AppProvider services={services}>
      <ExpoRoot context={routes} />
    </AppProvider>
  );
}
