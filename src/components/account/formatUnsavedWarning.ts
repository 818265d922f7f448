import { i18n } from '../../global/translations/i18n'
import {
  selectUnsavedChangeCount,
  selectUnsentMessageCount,
} from '../../redux/account/sessionSelectors'
import type { RootState } from '../../redux/types'

/** Describes what ending the session would discard. Returns an empty string if nothing. */
export function formatUnsavedWarning(state: RootState): string {
  const changeCount = selectUnsavedChangeCount(state)
  const messageCount = selectUnsentMessageCount(state)
  return [
    changeCount > 0 && i18n.t('account.unsavedChanges', { count: changeCount }),
    messageCount > 0 && i18n.t('account.unsentMessages', { count: messageCount }),
  ]
    .filter(Boolean)
    .join(' ')
}
