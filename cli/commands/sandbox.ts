import { readSandboxPlace } from "@sandbox/sandboxSettings";
import { startSandbox } from "@sandbox/startSandbox";
import { closeOnSignal } from "@server/lifetime";

export async function runSandbox(): Promise<void> {
  const sandbox = await startSandbox(readSandboxPlace());
  closeOnSignal(sandbox);
  console.log(`The server and the sandbox bank are ready at ${sandbox.url}`);
}
