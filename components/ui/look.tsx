import { createContext, type ReactNode, use, useMemo } from "react";

import type { Condition } from "@/advice/condition";

import { type Palette, paletteOn, PALETTES } from "./theme";

export type Look = { palette: Palette; fontFamily: string | undefined };

export const LookContext = createContext<Look>({ palette: PALETTES.light, fontFamily: undefined });

export const useLook = (): Look => use(LookContext);
export const usePalette = (): Palette => use(LookContext).palette;

/** Gives its children the ink of a weather colour. With no condition, nothing changes. */
export function Tinted({
  condition,
  children,
}: {
  condition?: Condition;
  children: ReactNode;
}): ReactNode {
  const outer = useLook();
  const look = useMemo(
    () => (condition ? { ...outer, palette: paletteOn(condition) } : outer),
    [condition, outer],
  );
  return <LookContext value={look}>{children}</LookContext>;
}
