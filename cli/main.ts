#!/usr/bin/env node
import { InputError } from "@domain/inputError";
import { Command } from "commander";

import { version } from "../package.json";
import { SANDBOX_HELP, SERVE_HELP } from "./settingsHelp";

// Each command is loaded on demand: it starts faster, and `serve` never loads the sandbox.
const program = new Command("atm-finder")
  .description("Server and tools for the Accessible ATM Finder app.")
  .version(version)
  .showHelpAfterError("Add --help for the commands, options and settings.");

program
  .command("demo")
  .description("serve the app with the sandbox bank and the demo town")
  .addHelpText("after", SANDBOX_HELP)
  .action(async () => (await import("./commands/demo")).runDemo());

program
  .command("import")
  .description("build a region from a map, timetables and the bank's ATM list")
  .option("--osm <file>", "OpenStreetMap extract, .osm.pbf or .osm")
  .option("--gtfs <zip...>", "GTFS timetables")
  .option(
    "--atms <csv>",
    "the bank's ATM list; without it, every ATM on the map, which serve refuses",
  )
  .option("--out <dir>", "folder for the region")
  .option("--dry-run", "print the ATM list as read, and write nothing")
  .action(async (options) => (await import("./commands/import")).runImport(options));

program
  .command("serve")
  .description("run the production server")
  .addHelpText("after", SERVE_HELP)
  .action(async () => (await import("./commands/serve")).runServe());

program
  .command("sandbox")
  .description("run the server and the sandbox bank, without the app")
  .addHelpText("after", SANDBOX_HELP)
  .action(async () => (await import("./commands/sandbox")).runSandbox());

program
  .command("replay <file>")
  .description("run recorded walks, one JSON object a line, through the app's guidance")
  .action(async (file: string) => (await import("./commands/replay")).runReplay(file));

program
  .command("understand")
  .description("read language<TAB>utterance lines and print what the app understands")
  .action(async () => (await import("./commands/understand")).runUnderstand());

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  console.error(error.message);
  process.exit(1);
}
