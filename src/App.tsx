import RootNavigator from "@nav/RootNavigator";
import CrashBoundary from "@screens/Crash/CrashBoundary";
import { boot } from "@state/boot";
import { queryClient } from "@state/queryClient";
import { useSettings } from "@state/settings";
import { layoutConfig, paperTheme, useScheme } from "@styles/themes";
import { FONTS } from "@styles/tokens";
import { TamaguiProvider } from "@tamagui/core";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ThemeProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = {
  [FONTS.regular]: require("@assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf"),
  [FONTS.bold]: require("@assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf"),
};

export default function App(): ReactElement | null {
  const scheme = useScheme();
  const language = useSettings((settings) => settings.language);
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [isBooted, setIsBooted] = useState(false);
  const isReady = isBooted && (hasFonts || fontError !== null);

  useEffect(() => void boot().finally(() => setIsBooted(true)), []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <TamaguiProvider config={layoutConfig} defaultTheme={scheme}>
          <ThemeProvider theme={paperTheme(scheme)}>
            <QueryClientProvider client={queryClient}>
              <StatusBar style="auto" />
              <CrashBoundary>
                <RootNavigator />
              </CrashBoundary>
            </QueryClientProvider>
          </ThemeProvider>
        </TamaguiProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
