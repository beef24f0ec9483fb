import { sandboxSettingsSchema } from "@sandbox/sandboxSettings";
import { productionSettingsSchema } from "@server/settings";
import { expect, it } from "vitest";

import { SANDBOX_HELP, SERVE_HELP } from "./settingsHelp";

it.each([
  ["serve", SERVE_HELP, productionSettingsSchema],
  ["demo and sandbox", SANDBOX_HELP, sandboxSettingsSchema],
])("the help of %s names every setting", (_command, help, { shape }) => {
  expect(Object.keys(shape).filter((name) => !help.includes(name))).toEqual([]);
});
