const light = {
  ground: "#E9EBEC",
  panel: "#FFFFFF",
  line: "#CDD1D4",
  ink: "#16181A",
  inkSoft: "#40454A",
  accent: "#09522F",
  accentSoft: "#DCEFE2",
  onAccent: "#FFFFFF",
  caution: "#573800",
  cautionSoft: "#FFEFC9",
  danger: "#851010",
  dangerSoft: "#FBE4E2",
};

export type TPalette = typeof light;
export type TColor = keyof TPalette;

const dark: TPalette = {
  ground: "#141517",
  panel: "#232428",
  line: "#45484E",
  ink: "#F2F3F5",
  inkSoft: "#C6CACF",
  accent: "#7FE0A5",
  accentSoft: "#173525",
  onAccent: "#06210F",
  caution: "#FFD889",
  cautionSoft: "#382B0C",
  danger: "#FFB8B0",
  dangerSoft: "#40191A",
};

export const PALETTES = { light, dark };

export const SPACE = { tight: 4, small: 8, medium: 12, large: 16, wide: 24 };
export const RADIUS = { panel: 24, dock: 44, pill: 999 };
export const MIN_TARGET = 64;
export const MAX_PAGE_WIDTH = 560;
export const FADE_MS = 180;

export const FONTS = {
  regular: "AtkinsonHyperlegibleNext-Regular",
  bold: "AtkinsonHyperlegibleNext-Bold",
};

/** Large styles follow the system's text size less far, or one word would outgrow the screen. */
export const TEXT_STYLES = {
  body: { size: 20, leading: 1.35, font: FONTS.regular, maxScale: 2 },
  strong: { size: 20, leading: 1.3, font: FONTS.bold, maxScale: 2 },
  detail: { size: 18, leading: 1.3, font: FONTS.regular, maxScale: 2 },
  title: { size: 28, leading: 1.2, font: FONTS.bold, maxScale: 1.45 },
  key: { size: 34, leading: 1.2, font: FONTS.bold, maxScale: 1.3 },
  figure: { size: 80, leading: 1.1, font: FONTS.bold, maxScale: 1 },
};
export type TTextStyle = keyof typeof TEXT_STYLES;
