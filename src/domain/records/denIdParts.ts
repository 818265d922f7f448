import type { Den } from '../../generated/api'
import { normalizeText } from '../text'
import type { IdPart } from './deriveId'

export function listDenIdParts(den: Pick<Den, 'kindergartenYear' | 'label'>): IdPart[] {
  return ['den', den.kindergartenYear, normalizeText(den.label)]
}
