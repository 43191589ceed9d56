import { useFonts } from "expo-font";
import { type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";
import { type WidgetContent, widgetContent } from "@/widget/content";
import { ICON_FONT } from "@/widget/glyphs";
import { TodayWidget } from "@/widget/TodayWidget";

import { controls, outbox } from "../controls";
import { standIns } from "../standIns";
import { widgetAsHtml } from "./widgetAsHtml";

const SIZES = [
  { width: 320, height: 130 },
  { width: 320, height: 220 },
];

export function WidgetPreview(): ReactNode {
  useFonts({ [ICON_FONT]: require("weather-icons2/font/weathericons-regular-webfont.ttf") });
  const redraws = useStore(outbox, (state) => state.widgetRedraws);
  const clockShift = useStore(controls, (state) => state.clockShiftMs);
  const [content, setContent] = useState<WidgetContent>();
  useEffect(() => void widgetContent(standIns).then(setContent), [redraws, clockShift]);

  return (
    content &&
    SIZES.map((size) => (
      <div key={size.height} className="widget" style={size}>
        {widgetAsHtml(TodayWidget({ content, size }))}
      </div>
    ))
  );
}
