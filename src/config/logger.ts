/**
 * The app's one logger, silent outside development. It leaves out the error's message, which may
 * hold an address, a position or the bank's text.
 */
export function logFailure(task: string, error: unknown): void {
  if (process.env.NODE_ENV !== "development") return;
  const kind = error instanceof Error ? ("code" in error ? error.code : error.name) : typeof error;
  console.warn(`Could not ${task}: ${String(kind)}`);
}

/** The result of work that the app can do without, or null when it fails. */
export async function attempt<TResult>(
  task: string,
  work: Promise<TResult>,
): Promise<TResult | null> {
  try {
    return await work;
  } catch (error) {
    logFailure(task, error);
    return null;
  }
}
