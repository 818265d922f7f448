/** Runs asynchronous tasks one at a time, in the order of the calls. */
export class Mutex {
  private lastTask: Promise<unknown> = Promise.resolve()

  runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = Promise.allSettled([this.lastTask]).then(task)
    this.lastTask = result
    return result
  }
}
