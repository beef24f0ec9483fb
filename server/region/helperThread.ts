import { once } from "node:events";
import {
  MessageChannel,
  parentPort,
  Worker,
  workerData,
  type MessagePort,
} from "node:worker_threads";

import { InputError } from "@domain/inputError";

import type * as jobs from "./helperJobs";

const HELPER_MARK = "import helper";

type TJobs = typeof jobs;
type TJobName = keyof TJobs;
type TResult<TName extends TJobName> = Awaited<ReturnType<TJobs[TName]>>;
type TReply<T> = { result: T } | { inputError: string };

interface IRequest {
  name: TJobName;
  args: unknown[];
  replyTo: MessagePort;
}

export interface IHelper {
  /** The function returned waits for the job's result, and throws its error. */
  start<TName extends TJobName>(
    name: TName,
    ...args: Parameters<TJobs[TName]>
  ): () => Promise<TResult<TName>>;
}

const loadJobs = (): Promise<TJobs> => import("./helperJobs");

async function runJob<TName extends TJobName>(
  name: TName,
  args: unknown[],
): Promise<TResult<TName>> {
  return Reflect.apply((await loadJobs())[name], undefined, args);
}

/** Does each job itself, when its result is asked for. */
export const THIS_THREAD: IHelper = {
  start:
    (name, ...args) =>
    () =>
      runJob(name, args),
};

function startThread(): Worker {
  const options = { workerData: HELPER_MARK };
  if (!import.meta.url.endsWith(".ts")) return new Worker(new URL(import.meta.url), options);
  // Run from source. On Node 20 a thread does not inherit the loader for TypeScript.
  const source = `import("tsx/esm/api").then((tsx) => (tsx.register(), import(${JSON.stringify(import.meta.url)})))`;
  return new Worker(source, { ...options, eval: true, execArgv: [] });
}

/** A second thread for the import, which runs this same file and starts each job at once. */
export class HelperThread implements IHelper {
  private readonly worker = startThread();
  private readonly crash = new Promise<never>((_, reject) => this.worker.on("error", reject));

  constructor() {
    // A crash before anyone waits is reported when they do.
    this.crash.catch(() => undefined);
  }

  start<TName extends TJobName>(
    name: TName,
    ...args: Parameters<TJobs[TName]>
  ): () => Promise<TResult<TName>> {
    const { port1, port2: replyTo } = new MessageChannel();
    this.worker.postMessage({ name, args, replyTo } satisfies IRequest, [replyTo]);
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
    replyTo.postMessage({ result: await runJob(name, args) });
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    replyTo.postMessage({ inputError: error.message });
  }
}

if (workerData === HELPER_MARK) {
  parentPort?.on("message", serve);
  // Ahead of the first job, while the main thread reads the map.
  void loadJobs();
}
