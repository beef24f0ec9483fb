import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
import { createTamagui } from "@tamagui/core";
import { useColorScheme } from "react-native";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { FONTS, PALETTES, RADIUS, SPACE, type TPalette } from "./tokens";

type TScheme = keyof typeof PALETTES;

export const layoutConfig = createTamagui({
  tokens: { space: SPACE, radius: RADIUS },
  themes: PALETTES,
  settings: { disableSSR: true, styleCompat: "react-native" },
});

declare module "@tamagui/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how Tamagui learns the tokens
  interface TamaguiCustomConfig extends TLayoutConfig {}
}
type TLayoutConfig = typeof layoutConfig;

export function useScheme(): TScheme {
  return useColorScheme() === "dark" ? "dark" : "light";
}

export function usePalette(): TPalette {
  return PALETTES[useScheme()];
}

export function paperTheme(scheme: TScheme): MD3Theme {
  const base = scheme === "dark" ? MD3DarkTheme : MD3LightTheme;
  const palette = PALETTES[scheme];
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular } }),
    colors: {
      ...base.colors,
      primary: palette.accent,
      onPrimary: palette.onAccent,
      background: palette.panel,
      onSurface: palette.ink,
      onSurfaceVariant: palette.inkSoft,
      outline: palette.inkSoft,
      outlineVariant: palette.line,
    },
  };
}

export function navigationTheme(scheme: TScheme): Theme {
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;
  const { accent, ground, ink } = PALETTES[scheme];
  return { ...base, colors: { ...base.colors, primary: accent, background: ground, text: ink } };
}
