import type { Scout } from '../../generated/api'
import { selectRecords } from '../planning/planningSelectors'
import type { RootState } from '../types'

export function selectScouts(state: RootState): readonly Scout[] {
  return selectRecords(state, 'scout')
}
