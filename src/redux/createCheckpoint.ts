import type { Checkpoint } from '../domain/checkpoints'
import { yieldToUi } from './yieldToUi'

const TIME_SLICE_MS = 40

/** Returns a checkpoint that lets the UI run after each time slice, and throws once aborted. */
export function createCheckpoint(signal?: AbortSignal): Checkpoint {
  let sliceStartMs = Date.now()
  return async () => {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToUi()
      sliceStartMs = Date.now()
    }
    if (signal?.aborted) {
      throw new Error('signal was aborted.')
    }
  }
}
