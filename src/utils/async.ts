/**
 * Wraps `task` so that executions never overlap. Calls made during an execution share one
 * follow-up execution, so each call resolves after an execution that began after the call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let latestExecution: Promise<void> = Promise.resolve();
  let isQueued = false;

  function startTask() {
    isQueued = false;
    return task();
  }

  return () => {
    if (!isQueued) {
      isQueued = true;
      latestExecution = latestExecution.then(startTask, startTask);
    }
    return latestExecution;
  };
}

/** Discards the rejection of best-effort work, such as work that its next trigger repeats. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}

/** Lets pending input and rendering run between two slices of a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
