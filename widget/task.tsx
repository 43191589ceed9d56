import type { WidgetTaskHandlerProps } from "react-native-android-widget";

import { widgetContent, type WidgetServices } from "./content";
import { refreshForWidget } from "./refresh";
import { TodayWidget } from "./TodayWidget";

/** Android runs this without the app: when the widget is added or resized, and on its schedule. */
export async function handleWidgetTask(
  services: WidgetServices,
  { widgetAction, widgetInfo, renderWidget }: WidgetTaskHandlerProps,
): Promise<void> {
  if (widgetAction === "WIDGET_DELETED") return;
  const draw = async (): Promise<void> =>
    renderWidget(<TodayWidget content={await widgetContent(services)} size={widgetInfo} />);

  // The cache first, as the network may take all of its ten seconds and then fail.
  await draw();
  if (widgetAction === "WIDGET_UPDATE" && (await refreshForWidget(services).catch(() => false))) {
    await draw();
  }
}
