import { once } from "node:events";
import {
  MessageChannel,
  parentPort,
  Worker,
  workerData,
  type MessagePort,
} from "node:worker_threads";

import { InputError } from "@domain/inputError";
import { buildNearestTable } from "@server/routing/nearestTable";

import { buildSideParts } from "./sideParts";

const JOBS = { buildSideParts, buildNearestTable };
const HELPER_MARK = "import helper";

type TJobs = typeof JOBS;
type TResult<TName extends keyof TJobs> = Awaited<ReturnType<TJobs[TName]>>;
type TReply<T> = { result: T } | { inputError: string };

interface IRequest {
  name: keyof TJobs;
  args: unknown[];
  replyTo: MessagePort;
}

function startThread(): Worker {
  const options = { workerData: HELPER_MARK };
  if (!import.meta.url.endsWith(".ts")) return new Worker(new URL(import.meta.url), options);
  // Run from source. On Node 20 a thread does not inherit the loader for TypeScript.
  const source = `import("tsx/esm/api").then((tsx) => (tsx.register(), import(${JSON.stringify(import.meta.url)})))`;
  return new Worker(source, { ...options, eval: true, execArgv: [] });
}

/** A second thread for the import, which runs this same file. */
export class HelperThread {
  private readonly worker = startThread();
  private readonly crash = new Promise<never>((_, reject) => this.worker.on("error", reject));

  /** Starts a job at once. The function returned waits for its result, and throws its error. */
  start<TName extends keyof TJobs>(
    name: TName,
    ...args: Parameters<TJobs[TName]>
  ): () => Promise<TResult<TName>> {
    const { port1, port2: replyTo } = new MessageChannel();
    this.worker.postMessage({ name, args, replyTo } satisfies IRequest, [replyTo]);
    // A crash before anyone waits is reported when they do.
    this.crash.catch(() => undefined);
    return async (): Promise<TResult<TName>> => {
      const [reply]: TReply<TResult<TName>>[] = await Promise.race([
        once(port1, "message"),
        this.crash,
      ]);
      if ("inputError" in reply) throw new InputError(reply.inputError);
      return reply.result;
    };
  }

  async stop(): Promise<void> {
    await this.worker.terminate();
  }
}

async function serve({ name, args, replyTo }: IRequest): Promise<void> {
  try {
    replyTo.postMessage({ result: await Reflect.apply(JOBS[name], undefined, args) });
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    replyTo.postMessage({ inputError: error.message });
  }
}

if (workerData === HELPER_MARK) parentPort?.on("message", serve);
