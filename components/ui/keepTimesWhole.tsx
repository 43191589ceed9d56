import type { ReactNode } from "react";
import { Platform } from "react-native";

const TIME = /([\d:–]+ [ap]m)/;

/** A line that ends "6–8" and leaves "am" for the next is hard to read. */
export function keepTimesWhole(text: string): ReactNode {
  if (!TIME.test(text)) return text;
  return text.split(TIME).map((part, index) => {
    if (index % 2 === 0) return part;
    // A browser can do it with a style, which leaves the text findable with a plain space.
    if (Platform.OS !== "web") return part.replace(" ", "\u00a0");
    return (
      <span key={index} style={{ whiteSpace: "nowrap" }}>
        {part}
      </span>
    );
  });
}
