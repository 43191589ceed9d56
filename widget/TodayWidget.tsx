import type { ReactElement } from "react";
import { FlexWidget, TextWidget, type TextWidgetStyle } from "react-native-android-widget";

import { CONDITION_COLOURS, fontFor } from "@/components/ui/theme";

import type { WidgetContent } from "./content";
import { GLYPHS, ICON_FONT } from "./glyphs";
import { layoutFor, PADDING, type WidgetSize } from "./layout";

type Props = { content: WidgetContent; size: WidgetSize };

const ROW = { width: "match_parent", flexDirection: "row", alignItems: "center" } as const;

/** The library calls this as a plain function, so it may use no hooks, fragments or null returns. */
export function TodayWidget({ content, size }: Props): ReactElement {
  const { title, message, weather } = content;
  const { page, bottom, ink } = CONDITION_COLOURS[content.condition];
  const { rangeSize, messageSize, showsCard } = layoutFor(content, size);
  // The layout counts on these sizes, and a bitmap has no room to grow.
  const type = (fontSize: number): { style: TextWidgetStyle; allowFontScaling: boolean } => ({
    style: { fontSize, color: ink, fontFamily: fontFor(content.language) },
    allowFontScaling: false,
  });

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.link }}
      accessibilityLabel={content.spoken}
      style={{
        width: "match_parent",
        height: "match_parent",
        justifyContent: "space-between",
        paddingHorizontal: PADDING.horizontal,
        paddingVertical: PADDING.vertical,
        borderRadius: 20,
        backgroundGradient: { from: page, to: bottom, orientation: "TOP_BOTTOM" },
      }}
    >
      <FlexWidget style={{ width: "match_parent" }}>
        <FlexWidget style={ROW}>
          <FlexWidget style={{ flex: 1, marginRight: 8 }}>
            <TextWidget text={title} maxLines={1} truncate="END" {...type(14)} />
          </FlexWidget>
          {weather && <TextWidget text={weather.date} {...type(14)} />}
        </FlexWidget>
        {weather?.age && (
          <TextWidget text={weather.age} maxLines={1} truncate="END" {...type(14)} />
        )}
      </FlexWidget>
      {weather && (
        <FlexWidget style={ROW}>
          <TextWidget
            text={(weather.isNight && GLYPHS[weather.sky].night) || GLYPHS[weather.sky].day}
            allowFontScaling={false}
            style={{
              fontFamily: ICON_FONT,
              fontSize: rangeSize * 0.8,
              color: ink,
              marginRight: 12,
            }}
          />
          <TextWidget text={weather.range} {...type(rangeSize)} />
        </FlexWidget>
      )}
      <TextWidget text={message} {...type(messageSize)} />
      {showsCard && weather?.card && <TextWidget text={weather.card} {...type(15)} />}
    </FlexWidget>
  );
}
