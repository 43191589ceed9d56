import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useCallback } from "react";

import { NotFound } from "@/components/shell/Trouble";
import { useApp, usePlace } from "@/stores/hooks";
import { switchPlace } from "@/stores/placeActions";

/** Where a tap on the widget lands: it makes the widget's place active, and moves on to Home. */
export default function OpenPlace(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const app = useApp();
  const exists = !!usePlace(id);

  useFocusEffect(
    useCallback(() => {
      if (!exists) return;
      switchPlace(app, id);
      app.status.setState(({ widgetTaps }) => ({ widgetTaps: widgetTaps + 1 }));
      // Out of the way first, in case a form underneath has a question to ask.
      if (router.canGoBack()) router.back();
      router.dismissTo("/");
    }, [app, id, exists]),
  );
  return !exists && <NotFound />;
}
