// Bundles the command line and the server into dist/bin, which the installed `atm-finder` runs.
import { build } from "esbuild";
import { cpSync, rmSync } from "node:fs";

// Two folders deep, like cli/commands, so that both reach dist/web by the same relative path.
const BIN_DIR = "dist/bin";

rmSync(BIN_DIR, { recursive: true, force: true });
await build({
  entryPoints: ["cli/main.ts"],
  outdir: BIN_DIR,
  bundle: true,
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20",
  packages: "external",
});
for (const name of ["migrations", "initdb.js"]) {
  cpSync(`server/db/${name}`, `${BIN_DIR}/${name}`, { recursive: true });
}
