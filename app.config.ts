import type { ConfigContext, ExpoConfig } from "expo/config";

import ca from "./assets/translations/ca.json";
import en from "./assets/translations/en.json";
import es from "./assets/translations/es.json";
import eu from "./assets/translations/eu.json";
import gl from "./assets/translations/gl.json";
import { version } from "./package.json";

// app.json holds what is fixed. This adds the permission texts and each bank's own settings.

const DEFAULT_APP_ID = "org.example.atmfinder";
const HOST_NAME = /^[a-z0-9-]+(\.[a-z0-9-]+)+$/i;

function permissionTexts({ system }: typeof en): Record<string, string> {
  return {
    NSMicrophoneUsageDescription: system.microphonePermission,
    NSSpeechRecognitionUsageDescription: system.recognitionPermission,
    NSLocationWhenInUseUsageDescription: system.locationPermission,
    NSLocationAlwaysAndWhenInUseUsageDescription: system.backgroundLocationPermission,
    NSLocationAlwaysUsageDescription: system.backgroundLocationPermission,
    NSMotionUsageDescription: system.motionPermission,
  };
}

/** Lets `https://HOST/shortcut` open the app, once the host vouches for it. */
function verifiedLinks(host: string | undefined): Pick<ExpoConfig, "ios" | "android"> {
  if (!host) return {};
  if (!HOST_NAME.test(host)) {
    throw new Error(`APP_LINK_HOST must be a host name such as atm.bank.example, not "${host}".`);
  }
  return {
    ios: { associatedDomains: [`applinks:${host}`] },
    android: {
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: [{ scheme: "https", host, path: "/shortcut" }],
        },
      ],
    },
  };
}

/** The plugin uploads source maps, and fails a release build that has no Sentry project. */
function sentryPlugin(): NonNullable<ExpoConfig["plugins"]> {
  if (!process.env.EXPO_PUBLIC_SENTRY_DSN) return [];
  const settings = {
    organization: process.env.SENTRY_ORG,
    project: process.env.SENTRY_PROJECT,
    url: process.env.SENTRY_URL,
  };
  return [["@sentry/react-native/expo", settings]];
}

export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  const appId = process.env.APP_ID || DEFAULT_APP_ID;
  const links = verifiedLinks(process.env.APP_LINK_HOST);
  const translations = Object.entries({ es, ca, eu, gl, en });
  return {
    ...config,
    version,
    locales: Object.fromEntries(
      translations.map(([language, texts]) => [language, { ios: permissionTexts(texts) }]),
    ),
    ios: {
      ...config.ios,
      ...links.ios,
      bundleIdentifier: appId,
      infoPlist: { ...config.ios?.infoPlist, ...permissionTexts(en) },
    },
    android: { ...config.android, ...links.android, package: appId },
    plugins: [...(config.plugins ?? []), ...sentryPlugin()],
    // The web build is served under /app. On a phone a base address would misplace the assets.
    experiments: { baseUrl: process.env.WEB_BASE_URL },
  };
}
