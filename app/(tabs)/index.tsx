import type { ReactNode } from "react";

import { HomeScreen } from "@/components/home/HomeScreen";
import { useActivePlace } from "@/stores/hooks";

export default function Home(): ReactNode {
  const place = useActivePlace();
  return place && <HomeScreen place={place} />;
}
