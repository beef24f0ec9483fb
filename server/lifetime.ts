export interface IRunningServer {
  url: string;
  close(): Promise<void>;
}

type TCleanUp = () => Promise<unknown>;

/** Runs a start-up whose clean-ups run in reverse order: on `close`, or at once if it fails. */
export async function startWithCleanUp(
  start: (onClose: (cleanUp: TCleanUp) => void) => Promise<string>,
): Promise<IRunningServer> {
  const cleanUps: TCleanUp[] = [];
  async function close(): Promise<void> {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  }
  try {
    return { url: await start((cleanUp) => cleanUps.push(cleanUp)), close };
  } catch (error) {
    await close();
    throw error;
  }
}

export function closeOnSignal(server: IRunningServer): void {
  // npm passes on the signal that the terminal has already sent, so it can come twice.
  let closing: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      closing ??= server.close().then(() => process.exit(0));
    });
  }
}
