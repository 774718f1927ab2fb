/** Runs asynchronous tasks one at a time, in the order they were added. */
export class SerialExecutor {
  private lastTask: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}

/** Evaluates `condition` now and after every change that `subscribe` reports. */
export function waitUntil(
  subscribe: (listener: () => void) => () => void,
  condition: () => boolean,
): Promise<void> {
  if (condition()) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = subscribe(() => {
      if (!condition()) return;
      unsubscribe();
      resolve();
    });
  });
}
