// Draws assets/images from the app's mark: `npx tsx scripts/drawIcons.ts`, with Chromium on PATH.
import { EMBLEM } from "@styles/emblemShapes";
import { PALETTES } from "@styles/tokens";

import { launchChromium } from "../e2e/support/chromium";

interface IIcon {
  name: string;
  pixels: number;
  /** Of the green ground, on the 100-unit canvas; without it the ground is transparent. */
  cornerRadius?: number;
  /** Android crops an adaptive icon to its middle. */
  margin?: number;
}

const ICONS: IIcon[] = [
  { name: "icon", pixels: 1024, cornerRadius: 0 },
  { name: "adaptive-icon", pixels: 1024, margin: 16 },
  { name: "splash", pixels: 512, cornerRadius: 26 },
  { name: "favicon", pixels: 64, cornerRadius: 26 },
];

function draw({ pixels, cornerRadius, margin = 0 }: IIcon): string {
  const { accent, onAccent } = PALETTES.light;
  const side = 100 + 2 * margin;
  const ground = cornerRadius === undefined ? "none" : accent;
  return `<body style="margin:0">
    <svg width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${side} ${side}"
        fill="none" stroke-linecap="round" style="display:block">
      <rect width="100" height="100" rx="${cornerRadius ?? 0}" fill="${ground}"/>
      <path d="${EMBLEM.pin}" fill="${onAccent}"/>
      <path d="${EMBLEM.euro}" stroke="${accent}" stroke-width="${EMBLEM.euroWidth}"/>
      <path d="${EMBLEM.waves}" stroke="${onAccent}" stroke-width="${EMBLEM.waveWidth}"/>
    </svg>`;
}

const browser = await launchChromium();
for (const icon of ICONS) {
  const page = await browser.newPage({ viewport: { width: icon.pixels, height: icon.pixels } });
  await page.setContent(draw(icon));
  await page.screenshot({ path: `assets/images/${icon.name}.png`, omitBackground: true });
}
await browser.close();
