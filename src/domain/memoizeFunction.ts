/** Calls `compute` once for each argument. The cache is unbounded, so keep the result short-lived. */
export function memoizeFunction<Argument, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new Map<Argument, Result>()
  return (argument) => {
    if (!results.has(argument)) {
      results.set(argument, compute(argument))
    }
    return results.get(argument) as Result
  }
}
