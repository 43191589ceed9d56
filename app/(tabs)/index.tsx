import type { ReactNode } from "react";

import { HomeScreen } from "@/components/home/HomeScreen";
import { useActivePlace, useStatus } from "@/stores/hooks";

export default function Home(): ReactNode {
  const place = useActivePlace();
  // Each tap on the widget starts Home afresh, on Today.
  const widgetTaps = useStatus((status) => status.widgetTaps);
  return place && <HomeScreen key={widgetTaps} place={place} />;
}
