#!/usr/bin/env node
import { InputError } from "@domain/inputError";
import { Command } from "commander";

// Each command is loaded on demand: it starts faster, and `serve` never loads the sandbox.
const program = new Command("atm-finder").description(
  "Server and tools for the Accessible ATM Finder app.",
);

program
  .command("demo")
  .description("serve the app with the sandbox bank and the demo town")
  .action(async () => (await import("./commands/demo")).runDemo());

program
  .command("import")
  .description("build a region from a map, timetables and the bank's ATM list")
  .option("--osm <file>", "OpenStreetMap extract, .osm.pbf or .osm")
  .option("--gtfs <zip...>", "GTFS timetables")
  .option("--atms <csv>", "the bank's ATM list; without it, every ATM on the map")
  .option("--out <dir>", "folder for the region")
  .option("--dry-run", "print the ATM list as read, and write nothing")
  .action(async (options) => (await import("./commands/import")).runImport(options));

program
  .command("serve")
  .description("run the production server")
  .action(async () => (await import("./commands/serve")).runServe());

program
  .command("sandbox")
  .description("run the server and the sandbox bank, without the app")
  .action(async () => (await import("./commands/sandbox")).runSandbox());

program
  .command("replay <file>")
  .description("run recorded walks through the app's guidance")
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
