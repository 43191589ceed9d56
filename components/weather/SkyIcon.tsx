import type { FC, ReactNode } from "react";
import type { SvgProps } from "react-native-svg";
import Cloudy from "weather-icons2/svg/wi-cloudy.svg";
import SunAndCloud from "weather-icons2/svg/wi-day-cloudy.svg";
import Sun from "weather-icons2/svg/wi-day-sunny.svg";
import Fog from "weather-icons2/svg/wi-fog.svg";
import MoonAndCloud from "weather-icons2/svg/wi-night-alt-cloudy.svg";
import Moon from "weather-icons2/svg/wi-night-clear.svg";
import Rain from "weather-icons2/svg/wi-rain.svg";
import Snow from "weather-icons2/svg/wi-snow.svg";
import Drizzle from "weather-icons2/svg/wi-sprinkle.svg";
import Storm from "weather-icons2/svg/wi-thunderstorm.svg";

import type { Sky } from "@/advice/condition";

import { usePalette } from "../ui/look";

const DRAWINGS: Record<Sky, { day: FC<SvgProps>; night?: FC<SvgProps> }> = {
  clear: { day: Sun, night: Moon },
  partlyCloudy: { day: SunAndCloud, night: MoonAndCloud },
  cloudy: { day: Cloudy },
  drizzle: { day: Drizzle },
  rain: { day: Rain },
  storm: { day: Storm },
  snow: { day: Snow },
  fog: { day: Fog },
};

type Props = { sky: Sky; isNight: boolean; size: number };

export function SkyIcon({ sky, isNight, size }: Props): ReactNode {
  const Drawing = (isNight && DRAWINGS[sky].night) || DRAWINGS[sky].day;
  return <Drawing aria-hidden width={size} height={size} fill={usePalette().ink} />;
}
