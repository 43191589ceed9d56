import type { WidgetServices } from "@/widget/content";

// Only Android has the widget: see widget.android.tsx.

export const registerWidget: (services: WidgetServices) => void = () => undefined;
export const redrawWidget: (services: WidgetServices) => void = () => undefined;
