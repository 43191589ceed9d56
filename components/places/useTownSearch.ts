import { useEffect, useState } from "react";

import type { Position } from "@/forecast/forecast";
import { findTowns, type Town } from "@/forecast/openMeteo/findTowns";
import { type CoordinateFault, readCoordinates } from "@/input/coordinates";
import { lengthOf, tidy } from "@/input/text";
import { useApp, useSetting, useStatus } from "@/stores/hooks";

export const MAX_SEARCH_LENGTH = 100;
/** Open-Meteo finds nothing for one character. */
const MIN_SEARCH_LENGTH = 2;
const TYPING_PAUSE_MS = 300;

export type Search =
  | { state: "idle" | "searching" }
  | { state: "refused"; fault: CoordinateFault | "tooLong" }
  | { state: "offline"; retry: () => void }
  | { state: "coordinates"; position: Position }
  | { state: "found"; towns: Town[] };

export function useTownSearch(typed: string): Search {
  const { fetch } = useApp().services;
  const language = useSetting("language");
  const isConnected = useStatus((status) => status.isConnected);
  const [reply, setReply] = useState<{ name: string; towns: Town[] | null }>();

  const name = tidy(typed);
  const settled = withoutRequest(name);
  const needsRequest = !settled && isConnected && reply?.name !== name;

  useEffect(() => {
    if (!needsRequest) return undefined;
    const controller = new AbortController();
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const towns = await findTowns(fetch, name, language, controller).catch(() => null);
      if (isCurrent) setReply({ name, towns });
    }, TYPING_PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
      controller.abort();
    };
  }, [needsRequest, fetch, name, language]);

  if (settled) return settled;
  if (needsRequest) return { state: "searching" };
  if (reply?.name === name && reply.towns) return { state: "found", towns: reply.towns };
  return { state: "offline", retry: () => setReply(undefined) };
}

function withoutRequest(text: string): Search | undefined {
  if (lengthOf(text) > MAX_SEARCH_LENGTH) return { state: "refused", fault: "tooLong" };
  if (lengthOf(text) < MIN_SEARCH_LENGTH) return { state: "idle" };
  const reading = readCoordinates(text);
  if (typeof reading === "string") return { state: "refused", fault: reading };
  return reading && { state: "coordinates", position: reading };
}
