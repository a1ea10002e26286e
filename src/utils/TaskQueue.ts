/** Runs asynchronous tasks one at a time, in the order in which they are enqueued. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    // The caller receives a rejection; the queue continues with the next task.
    this.tail = result.catch(() => undefined);
    return result;
  }
}
