// Builds what the demo serves: the app's web export, the demo page and the stand-in phone.
import { build } from "esbuild";
import { spawnSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";

import { fingerprint } from "./fingerprint";

const WEB_DIR = "dist/web";
const APP_DIR = `${WEB_DIR}/app`;
const FINGERPRINT_FILE = ".fingerprint";
const APP_SOURCES = [
  "app.config.ts",
  "app.json",
  "assets",
  "babel.config.cjs",
  "domain",
  "index.ts",
  "package-lock.json",
  "scripts/buildWeb.ts",
  "src",
  "tsconfig.json",
];

/** A phone build's settings stay out, so that the demo never calls a real server or Sentry. */
function demoEnvironment(): NodeJS.ProcessEnv {
  const neutral = Object.entries(process.env).filter(([name]) => !name.startsWith("EXPO_PUBLIC_"));
  return {
    ...Object.fromEntries(neutral),
    NODE_ENV: "production",
    EXPO_NO_DOTENV: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_OFFLINE: "1",
    WEB_BASE_URL: "/app",
  };
}

function exportApp(outDir: string): void {
  const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [expo, "export", "--platform", "web", "--output-dir", outDir],
    { env: demoEnvironment(), encoding: "utf8" },
  );
  if (status === 0) return;
  rmSync(outDir, { recursive: true, force: true });
  console.error(`The app did not build.\n${stdout}${stderr}`);
  process.exit(1);
}

function buildAppIfChanged(): void {
  const wanted = fingerprint(APP_SOURCES);
  const builtFrom = `${APP_DIR}/${FINGERPRINT_FILE}`;
  if (existsSync(builtFrom) && readFileSync(builtFrom, "utf8") === wanted) return;

  console.error("Building the app. The first build takes a minute or two…");
  // Built aside and swapped in, so that a failed build leaves the last good one whole.
  const freshDir = `dist/app-${process.pid}`;
  exportApp(freshDir);
  writeFileSync(`${freshDir}/${FINGERPRINT_FILE}`, wanted);
  rmSync(APP_DIR, { recursive: true, force: true });
  renameSync(freshDir, APP_DIR);
}

mkdirSync(WEB_DIR, { recursive: true });
await build({
  entryPoints: {
    index: "sandbox/demo/page/index.html",
    page: "sandbox/demo/page/main.ts",
    styles: "sandbox/demo/page/styles.css",
    standIn: "sandbox/demo/standIn/install.ts",
  },
  outdir: `${WEB_DIR}/demo`,
  bundle: true,
  minify: true,
  assetNames: "[name]",
  loader: { ".html": "copy", ".ttf": "file" },
});
buildAppIfChanged();
