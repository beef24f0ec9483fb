import { PALETTES } from "./tokens";

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_ON = {
  ground: ["ink", "inkSoft", "accent"],
  panel: ["ink", "inkSoft", "accent", "caution", "danger"],
  accentSoft: ["ink", "inkSoft", "accent"],
  cautionSoft: ["ink", "inkSoft", "caution"],
  dangerSoft: ["danger"],
  accent: ["onAccent"],
  danger: ["onAccent"],
};

test.each(Object.entries(PALETTES))(
  "all text has a contrast of 7:1 in the %s theme",
  (_, colors) => {
    const tooFaint = Object.entries(TEXT_ON).flatMap(([fill, inks]) =>
      inks
        .filter((ink) => contrast(colors[fill], colors[ink]) < 7)
        .map((ink) => `${ink} on ${fill}`),
    );
    expect(tooFaint).toEqual([]);
  },
);
