import type { Position } from "@/forecast/forecast";

import { withWesternDigits } from "./text";

export type CoordinateFault = "badLatitude" | "badLongitude" | "badMinutes" | "unclear";

const DECIMAL = String.raw`-?\d+(?:\.\d+)?`;
/** geo: links and map links. A pin (q=) wins over the map's centre, and "0,0?" is no centre. */
const LINKS = ["!3d", "/place/", "[?&](?:q|ll|query)=", "^geo:(?!0,0[?])", "/@"].map(
  (lead) => new RegExp(`${lead} ?(${DECIMAL})(?:,|%2C|!4d)[ +]?(${DECIMAL})`, "i"),
);
/** A link that was written with decimal commas. */
const FOUR_NUMBERS = /[:=@/]-?\d+,\d+,[ +]?-?\d+,\d+/;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** O is west in Spanish, Portuguese and French, and L is east in Portuguese. */
const SIDE = "[NSEWOL]";
const ANGLE = new RegExp(
  `^(${SIDE})? ?([+-])?(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)? ?(${SIDE})?$`,
);
const ONLY_FIGURES = /^[\d .,;/°'"()+-]*$/;
const LONE_SIDES = new RegExp(`(^|[^A-Z])${SIDE}(?![A-Z])`, "g");

type Angle = { degrees: number; axis?: "north" | "east"; hasBadMinutes: boolean };

/** Reads coordinates as people paste them. Undefined if the text is a name or a postcode. */
export function readCoordinates(typed: string): Position | CoordinateFault | undefined {
  const link = LINKS.map((pattern) => pattern.exec(typed)).find(Boolean);
  if (link && !FOUR_NUMBERS.test(typed))
    return checked({ latitude: Number(link[1]), longitude: Number(link[2]) });
  if (link || /^(geo:|https?:)/i.test(typed)) return "unclear";

  const text = plainMarks(typed);
  const isFigures = ONLY_FIGURES.test(text.replace(LONE_SIDES, "$1"));
  const hasTwoNumbers = /\d.*[ ,;/NSEW].*\d/.test(text);
  const isPostcode = /^\d{3,} \d{2,}$/.test(text);
  if (!isFigures || !hasTwoNumbers || isPostcode) return undefined;

  const [pair, ...otherReadings] = readings(text.replace(/[()]/g, ""));
  if (!pair || otherReadings.length > 0) return "unclear";
  const [first, second] = pair;
  if (first.axis && first.axis === second.axis) return "unclear";
  if (first.hasBadMinutes || second.hasBadMinutes) return "badMinutes";
  const isSwapped = first.axis === "east" || second.axis === "north";
  if (isSwapped && !(first.axis && second.axis)) return "unclear";
  const [north, east] = isSwapped ? [second, first] : pair;
  return checked({ latitude: north.degrees, longitude: east.degrees });
}

function plainMarks(typed: string): string {
  return withWesternDigits(typed)
    .toUpperCase()
    .replace(/[−–—]/g, "-")
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"');
}

/** Every way to cut the text into two angles. A comma may be the cut or a decimal mark. */
function readings(text: string): [Angle, Angle][] {
  // "3,37" alone is far likelier one number than two.
  if (readAngle(text)) return [];
  const cuts = [...text.matchAll(/[ ,;/]+|(?<=[NSEW])(?=\d)/g)];
  return cuts.flatMap(({ 0: gap, index }) => {
    const first = readAngle(text.slice(0, index));
    const second = readAngle(text.slice(index + gap.length));
    return first && second ? [[first, second] as [Angle, Angle]] : [];
  });
}

function readAngle(text: string): Angle | undefined {
  const match = ANGLE.exec(text.trim());
  if (!match) return undefined;
  const [, before, sign, , , , after] = match;
  const side = before ?? after;
  const [degrees = 0, minutes = 0, seconds = 0] = match
    .slice(3, 6)
    .map((part: string | undefined) => Number(part?.replace(",", ".") ?? 0));
  if ((before && after) || (sign === "-" && side && "NEL".includes(side))) return undefined;

  const isNegative = sign === "-" || (!!side && "SWO".includes(side));
  return {
    degrees: (degrees + minutes / 60 + seconds / 3600) * (isNegative ? -1 : 1),
    axis: side ? ("NS".includes(side) ? "north" : "east") : undefined,
    hasBadMinutes: minutes >= 60 || seconds >= 60,
  };
}

function checked(position: Position): Position | CoordinateFault {
  if (Math.abs(position.latitude) > 90) return "badLatitude";
  return Math.abs(position.longitude) > 180 ? "badLongitude" : position;
}
