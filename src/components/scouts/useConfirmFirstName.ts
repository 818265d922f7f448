import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useTranslation } from 'react-i18next'

import { findShorterFirstName, formatScoutName } from '../../domain/scouts/names'
import { normalizeScout, type ScoutDraft } from '../../domain/scouts/roster'
import { useConfirm } from '../sheets/useConfirm'

/**
 * Returns a function that asks about a first name that seems to include the last name. It resolves
 * to the draft to save, or to undefined if the question is dismissed.
 */
export function useConfirmFirstName(): (values: ScoutDraft) => Promise<ScoutDraft | undefined> {
  const { t } = useTranslation()
  const confirm = useConfirm()
  return async (values) => {
    const draft = normalizeScout(values)
    const firstName = findShorterFirstName(draft)
    if (firstName === undefined) {
      return draft
    }
    const shortDraft = { ...draft, firstName }
    const shouldShorten = await confirm({
      cancelLabel: t('scouts.form.fullName.keep', { name: formatScoutName(draft) }),
      confirmLabel: t('scouts.form.fullName.shorten', { name: formatScoutName(shortDraft) }),
      icon: ShieldCheck,
      message: t('scouts.form.fullName.message'),
      title: t('scouts.form.fullName.title', { name: draft.firstName }),
    })
    if (shouldShorten === undefined) {
      return undefined
    }
    return shouldShorten ? shortDraft : draft
  }
}
