import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { promisify } from "node:util";

import { LANGUAGES } from "@domain/user";
import { beforeAll, describe, expect, it } from "vitest";

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
const NO_SETTINGS = { APP_ID: "", APP_LINK_HOST: "", EXPO_PUBLIC_SENTRY_DSN: "", WEB_BASE_URL: "" };

interface IXmlNode {
  $: Record<string, string>;
}

/** Runs every config plugin, as a native build would, without writing a native project. */
async function introspect(settings: Record<string, string> = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, "config", "--type", "introspect", "--json"],
    {
      env: {
        ...process.env,
        ...NO_SETTINGS,
        ...settings,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_DOTENV: "1",
      },
    },
  );
  const config = JSON.parse(stdout);
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, ...ios, manifest, application: manifest.application[0] };
}

describe("the native projects", () => {
  let plain: Awaited<ReturnType<typeof introspect>>;
  beforeAll(async () => {
    plain = await introspect();
  });

  const permissions = (areBlocked: boolean) =>
    (plain.manifest["uses-permission"] as IXmlNode[])
      .filter(({ $ }) => ($["tools:node"] === "remove") === areBlocked)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();

  it("ask Android for what locked guidance and commands need, and nothing more", () => {
    expect(permissions(false)).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "RECORD_AUDIO",
      "VIBRATE",
    ]);
    expect(permissions(true)).toEqual([
      "ACTIVITY_RECOGNITION",
      "READ_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("keep trips out of Android's backups, add no media service, and can see the recogniser", () => {
    expect(plain.application.$["android:allowBackup"]).toBe("false");
    expect(plain.application.service ?? []).toEqual([]);
    expect(JSON.stringify(plain.manifest.queries)).toContain("android.speech.RecognitionService");
  });

  it("let a locked iPhone locate and speak, and follow its light or dark setting", () => {
    expect([...plain.infoPlist.UIBackgroundModes].sort()).toEqual(["audio", "fetch", "location"]);
    expect(plain.infoPlist.UIUserInterfaceStyle).toBe("Automatic");
  });

  it("explain every iPhone permission in five languages", () => {
    // The development client's own text is removed from release builds.
    const keys = Object.keys(plain.infoPlist).filter(
      (key) => key.endsWith("UsageDescription") && key !== "NSLocalNetworkUsageDescription",
    );
    expect(keys).toContain("NSMicrophoneUsageDescription");
    expect(keys).toContain("NSLocationWhenInUseUsageDescription");
    for (const key of keys) {
      const texts = LANGUAGES.map((language) => plain.config.locales[language].ios[key]);
      expect(new Set(texts.filter(Boolean)).size, key).toBe(LANGUAGES.length);
      expect(plain.infoPlist[key]).toBe(plain.config.locales.en.ios[key]);
    }
    expect(plain.infoPlist.CFBundleLocalizations).toEqual([...LANGUAGES]);
    expect(plain.infoPlist.CFBundleAllowMixedLocalizations).toBe(true);
  });

  it("open atmfinder:// links, and claim no host and no Sentry project by default", () => {
    const filters = JSON.stringify(plain.application.activity[0]["intent-filter"]);
    expect(filters).toContain('"android:scheme":"atmfinder"');
    expect(filters).not.toContain("https");
    expect(plain.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("atmfinder");
    expect(plain.entitlements).toEqual({});
    expect(JSON.stringify(plain.config.plugins)).not.toContain("sentry");
  });

  it("take a bank's own identifier, verified link host and Sentry project", async () => {
    const { config, entitlements, application } = await introspect({
      APP_ID: "example.bank.atm",
      APP_LINK_HOST: "atm.bank.example",
      EXPO_PUBLIC_SENTRY_DSN: "https://key@sentry.invalid/1",
    });
    expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
      "example.bank.atm",
      "example.bank.atm",
    ]);
    expect(entitlements["com.apple.developer.associated-domains"]).toEqual([
      "applinks:atm.bank.example",
    ]);
    const verified = application.activity[0]["intent-filter"].find(
      (filter: Partial<IXmlNode>) => filter.$?.["android:autoVerify"] === "true",
    );
    expect(verified.data[0].$).toEqual({
      "android:scheme": "https",
      "android:host": "atm.bank.example",
      "android:path": "/shortcut",
    });
    expect(config._internal.pluginHistory).toHaveProperty(["@sentry/react-native"]);
  });

  it("refuse a link host that is a whole address", async () => {
    await expect(introspect({ APP_LINK_HOST: "https://atm.bank.example" })).rejects.toThrow(
      /must be a host name/,
    );
  });
});
