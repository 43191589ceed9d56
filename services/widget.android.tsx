import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from "react-native-android-widget";

import { widgetContent, type WidgetServices } from "@/widget/content";
import { handleWidgetTask } from "@/widget/task";
import { TodayWidget } from "@/widget/TodayWidget";

/** As in app.config.ts. */
const WIDGET_NAME = "Today";

export function registerWidget(services: WidgetServices): void {
  registerWidgetTaskHandler((task) => handleWidgetTask(services, task));
}

let lastRedraw = Promise.resolve();

/** One after another, so that the newest state is drawn last. Expo Go has no widget, and throws. */
export function redrawWidget(services: WidgetServices): void {
  lastRedraw = lastRedraw.then(() => draw(services)).catch(() => undefined);
}

async function draw(services: WidgetServices): Promise<void> {
  if ((await getWidgetInfo(WIDGET_NAME)).length === 0) return;
  const content = await widgetContent(services);
  await requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: (size) => <TodayWidget content={content} size={size} />,
  });
}
