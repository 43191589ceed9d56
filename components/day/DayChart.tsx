import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Polyline, Rect } from "react-native-svg";

import { phrase } from "@/advice/advice";
import { startOf } from "@/advice/hours";
import { highest, lowest, type NonEmpty, runsOf } from "@/advice/lists";
import { totalRain } from "@/advice/rain";
import type { Hour } from "@/forecast/timeline";

import { usePalette } from "../ui/look";
import { Sentence } from "../ui/Sentence";
import { Caption } from "../ui/Text";
import { useWords } from "../ui/useWords";

const HEIGHT = 130;
const LINE = { top: 4, height: 70 };
const BAR_HEIGHT = 50;
/** Floors for the scales, so that a drizzle or one degree does not fill the chart. */
const LEAST = { rainMm: 4, degrees: 6 };
const LABELS = 4;

/** Temperature as a line, over rain as bars. */
export function DayChart({ hours }: { hours: NonEmpty<Hour> }): ReactNode {
  const palette = usePalette();
  const { words, aloud } = useWords(null);

  const low = lowest(hours, (hour) => hour.tempC).tempC;
  const high = highest(hours, (hour) => hour.tempC).tempC;
  const rain = hours.every((hour) => Number.isNaN(hour.rainMm)) ? NaN : totalRain(hours);
  const wettest = Math.max(LEAST.rainMm, highest(hours, (hour) => hour.rainMm).rainMm);
  const x = (hour: Hour): number => hour.index - hours[0].index;
  const y = (hour: Hour): number =>
    LINE.top + ((high - hour.tempC) / Math.max(LEAST.degrees, high - low)) * LINE.height;
  const step = Math.ceil(hours.length / LABELS);

  if (Number.isNaN(low)) return null;
  return (
    <Sentence
      label={aloud.say(phrase("forecast.chartSummary", { low, high, rain }))}
      style={styles.chart}
    >
      <View style={styles.legend}>
        <Caption tone="ink">{words.tempRange(low, high)}</Caption>
        <Caption tone="rain">
          {words.t("grammar.labelled", { label: words.t("forecast.rain"), text: words.rain(rain) })}
        </Caption>
      </View>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${hours.length} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        {hours
          .filter((hour) => hour.rainMm > 0)
          .map((hour) => {
            const height = Math.max(2, (hour.rainMm / wettest) * BAR_HEIGHT);
            return (
              <Rect
                key={hour.index}
                x={x(hour) + 0.1}
                y={HEIGHT - height}
                width={0.8}
                height={height}
                fill={palette.rain}
              />
            );
          })}
        {runsOf(hours, (hour) => !Number.isNaN(hour.tempC)).map((run) => (
          <Polyline
            key={run[0].index}
            points={run.map((hour) => `${x(hour) + 0.5},${y(hour)}`).join(" ")}
            fill="none"
            stroke={palette.ink}
            strokeWidth={2}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        ))}
      </Svg>
      <View style={[styles.axis, { borderColor: palette.muted }]}>
        {hours
          .filter((hour) => x(hour) % step === 0 && x(hour) + step <= hours.length)
          .map((hour) => (
            <Caption
              key={hour.index}
              size="small"
              style={[
                styles.tick,
                { width: `${(100 * step) / hours.length}%`, borderColor: palette.muted },
              ]}
            >
              {words.time(startOf(hour))}
            </Caption>
          ))}
      </View>
    </Sentence>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: 8 },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 16,
    marginBottom: 10,
  },
  axis: { flexDirection: "row", borderTopWidth: 1 },
  tick: { borderLeftWidth: 1, paddingLeft: 4, paddingTop: 4 },
});
