import { useNavigation } from '@react-navigation/native'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Flag from 'lucide-react-native/icons/flag'
import { useTranslation } from 'react-i18next'

import type { LibraryItem } from '../../domain/library/items'
import type { ItemReportReason, LibraryAuthor } from '../../generated/api'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { hideAuthor, reportItem } from '../../redux/library/libraryThunks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useAccountGate } from '../account/useAccountGate'
import type { SheetAction } from '../sheets/ModalActions'
import ModalReport from '../sheets/ModalReport'
import { useConfirm } from '../sheets/useConfirm'
import { useShowSheet } from '../sheets/useShowSheet'
import { formatAuthorName } from './itemDisplay'

const REPORT_REASONS: ItemReportReason[] = [
  'unsafe',
  'personal_information',
  'offensive',
  'copied',
  'spam',
]

/** The Report and Hide actions of another leader's item. A built-in item has none. */
export function useModerationActions({ author, id }: LibraryItem): SheetAction[] {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const showSheet = useShowSheet()
  const { requireAdult } = useAccountGate()
  const isOffline = useAppSelector(selectIsOffline)

  async function openReport(): Promise<void> {
    if (await requireAdult()) {
      await showSheet((close) => (
        <ModalReport
          getReasonLabel={(reason) => t(`library.report.reasons.${reason}`)}
          message={t('library.report.message')}
          onClose={close}
          onSubmit={(reason) => dispatch(reportItem(id, reason))}
          reasons={REPORT_REASONS}
          title={t('library.report.action')}
        />
      ))
    }
  }

  async function confirmHiding(hiddenAuthor: LibraryAuthor): Promise<void> {
    const question = {
      confirmLabel: t('library.hide.confirm'),
      icon: EyeOff,
      message: t('library.hide.message'),
      onConfirm: () => dispatch(hideAuthor(hiddenAuthor)),
      title: t('library.hide.title', { name: formatAuthorName(hiddenAuthor) }),
    }
    if ((await requireAdult()) && (await confirm(question))) {
      navigation.goBack()
    }
  }

  if (!author) {
    return []
  }
  return [
    {
      icon: EyeOff,
      isDisabled: isOffline,
      label: t('library.hide.action'),
      onPress: () => confirmHiding(author),
    },
    {
      icon: Flag,
      isDisabled: isOffline,
      label: t('library.report.action'),
      onPress: openReport,
      tone: 'danger',
    },
  ]
}
