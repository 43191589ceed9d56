import type { Sky } from "@/advice/condition";

/** The app's weather icons as a font, since a widget cannot draw React components. */
export const ICON_FONT = "weathericons-regular-webfont";

export const GLYPHS: Record<Sky, { day: string; night?: string }> = {
  clear: { day: "\uf00d", night: "\uf02e" },
  partlyCloudy: { day: "\uf002", night: "\uf086" },
  cloudy: { day: "\uf013" },
  drizzle: { day: "\uf01c" },
  rain: { day: "\uf019" },
  storm: { day: "\uf01e" },
  snow: { day: "\uf01b" },
  fog: { day: "\uf014" },
};
