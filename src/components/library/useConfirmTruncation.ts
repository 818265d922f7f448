import Scissors from 'lucide-react-native/icons/scissors'
import { useTranslation } from 'react-i18next'

import { MAX_NOTES_LENGTH } from '../../domain/limits'
import { useConfirm } from '../sheets/useConfirm'

/** Asks whether to copy an item whose text exceeds the notes limit. */
export function useConfirmTruncation(): () => Promise<boolean | undefined> {
  const { t } = useTranslation()
  const confirm = useConfirm()
  return () =>
    confirm({
      confirmLabel: t('library.copy.truncateConfirm'),
      icon: Scissors,
      message: t('library.copy.truncateMessage', { limit: MAX_NOTES_LENGTH }),
      title: t('library.copy.truncateTitle'),
    })
}
