import { closeOnSignal } from "@server/lifetime";
import { productionSettingsSchema, readSettings } from "@server/settings";
import { startServer } from "@server/startServer";

export async function runServe(): Promise<void> {
  const settings = readSettings(productionSettingsSchema);
  const server = await startServer(settings);
  closeOnSignal(server);
  if (!settings.DATABASE_URL) {
    console.warn("DATABASE_URL is not set. The embedded database can lose data in a power cut.");
  }
  console.log(`The server is ready at ${server.url}`);
}
