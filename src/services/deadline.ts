interface IDeadline {
  atMs: number;
  expire(): void;
}

const deadlines = new Set<IDeadline>();

/** Rejects, and aborts the work, when it takes longer than the limit. */
export async function withDeadline<TResult>(
  limitMs: number,
  work: (signal: AbortSignal) => Promise<TResult>,
): Promise<TResult> {
  const controller = new AbortController();
  const deadline: IDeadline = { atMs: Date.now() + limitMs, expire: () => controller.abort() };
  const overdue = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener("abort", () => reject(new Error("Timed out")));
  });
  const timer = setTimeout(deadline.expire, limitMs);
  deadlines.add(deadline);
  try {
    return await Promise.race([work(controller.signal), overdue]);
  } finally {
    clearTimeout(timer);
    deadlines.delete(deadline);
  }
}

/** A locked Android phone freezes timers, so the trip's tick enforces the deadlines as well. */
export function enforceDeadlines(nowMs: number): void {
  for (const deadline of deadlines) if (deadline.atMs <= nowMs) deadline.expire();
}
