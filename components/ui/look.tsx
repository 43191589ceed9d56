import { createContext, type ReactNode, use, useMemo } from "react";

import { type Palette, PALETTES } from "./theme";

/** `palette` is the `theme`, except inside a `Tinted`. */
type Look = { theme: Palette; palette: Palette; fontFamily?: string };

export const LookContext = createContext<Look>({ theme: PALETTES.light, palette: PALETTES.light });

export const useLook = (): Look => use(LookContext);
export const usePalette = (): Palette => use(LookContext).palette;

/** Gives its children other colours, or with none, the theme's own again. */
export function Tinted({
  palette,
  children,
}: {
  palette?: Palette;
  children: ReactNode;
}): ReactNode {
  const { theme, fontFamily } = useLook();
  const look = useMemo(
    () => ({ theme, fontFamily, palette: palette ?? theme }),
    [theme, fontFamily, palette],
  );
  return <LookContext value={look}>{children}</LookContext>;
}
