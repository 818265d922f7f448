import { isDraftPublish } from '../../domain/records/changes'
import { listVisibleFields } from '../../domain/records/labels'
import { getRules } from '../../domain/records/rules'
import { pickValues } from '../../domain/records/values'
import type { FailedChange } from '../../domain/sync/failedChange'
import { i18n } from '../../global/translations/i18n'

/** Returns the sentence that tells the user why a change was not saved. */
export function describeCause({ change, invalidFields = [], reason }: FailedChange): string {
  const { localId, recordType, values } = change
  if (reason === 'field_conflict' && localId) {
    return i18n.t('sync.reasons.move_conflict')
  }
  if (reason === 'field_conflict' && recordType === 'meetingRun') {
    return i18n.t('live.conflict')
  }
  if (reason === 'field_conflict' && isDraftPublish(change)) {
    return i18n.t('sync.reasons.publish_conflict')
  }
  const [invalidField] = listVisibleFields(recordType, pickValues(values, invalidFields))
  if (invalidField) {
    return i18n.t('sync.reasons.invalid_field', { field: i18n.t(`records.fields.${invalidField}`) })
  }
  if (reason === 'limit_exceeded') {
    const { maxCount: limit, per } = getRules(recordType).countLimit
    return i18n.t(`sync.reasons.${per === null ? 'pack_limit_exceeded' : reason}`, { limit })
  }
  return i18n.t(`sync.reasons.${reason}`)
}
