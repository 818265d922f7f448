import { availableParallelism } from 'node:os'

// One extra worker uses the core of a worker that is waiting.
// The workers of a suite share one API process, which more than four would saturate.
export const WORKER_COUNT = Math.min(availableParallelism() + 1, 4)
