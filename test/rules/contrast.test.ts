import { CONDITION_COLOURS, PALETTES } from "@/components/ui/theme";

// WCAG 2.
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a: string, b: string) {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test("the measure gives the published figures", () => {
  expect(contrast("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(contrast("#767676", "#FFFFFF")).toBeCloseTo(4.54);
});

test.each(Object.entries({ ...PALETTES, ...CONDITION_COLOURS }))(
  "every text colour on %s has a contrast of 4.5",
  (_, colours) => {
    const { page, bottom = page, line, ...inks } = colours;
    for (const ink of Object.values(inks)) {
      expect(contrast(ink, page)).toBeGreaterThanOrEqual(4.5);
      expect(contrast(ink, bottom)).toBeGreaterThanOrEqual(4.5);
    }
  },
);
