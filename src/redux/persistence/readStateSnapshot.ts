import type { Services } from '../../global/services/Services'
import { rootReducer } from '../rootReducer'
import type { RootState } from '../types'
import { AtomicStorage } from './AtomicStorage'
import { readState } from './readState'
import { reconcileState } from './reconcileState'

/** Resolves to whatever is readable of the stored state, with no store and no write. */
export async function readStateSnapshot({ logger, storage }: Services): Promise<RootState> {
  const { state = {} } = await readState(new AtomicStorage(storage), logger)
  return reconcileState(state, rootReducer(undefined, { type: 'app/initialized' }))
}
