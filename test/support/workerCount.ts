import { availableParallelism } from 'node:os'

// The workers of a suite share one API process, which more than four would saturate.
export const WORKER_COUNT = Math.min(availableParallelism(), 4)
