import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ItemReportReason } from '../../generated/api'
import { useAppDispatch } from '../../redux/hooks'
import { reportItem } from '../../redux/library/libraryThunks'
import { toastShown } from '../../redux/toast/toastSlice'
import { useRequest } from '../hooks/useRequest'
import AppText from '../kit/AppText'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import ModalSheet from '../sheets/ModalSheet'

const REASONS: ItemReportReason[] = [
  'unsafe',
  'personal_information',
  'offensive',
  'copied',
  'spam',
]

type Props = { itemId: string; onClose: () => void }

export default function ModalReportItem(props: Props): React.ReactElement {
  const { itemId, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { errorMessage, isPending, runRequest } = useRequest()
  const [selectedReason, setSelectedReason] = useState<ItemReportReason>()

  async function submitReport(reason: ItemReportReason): Promise<void> {
    await dispatch(reportItem(itemId, reason))
    dispatch(toastShown(t('library.report.done')))
    onClose()
  }

  return (
    <ModalSheet
      footer={
        <ButtonAction
          isDisabled={!selectedReason}
          isLoading={isPending}
          label={t('library.report.confirm')}
          onPress={() => selectedReason && runRequest(() => submitReport(selectedReason))}
        />
      }
      onDismiss={onClose}
      title={t('library.report.action')}>
      <AppText color="textMuted">{t('library.report.message')}</AppText>
      <ChipRow wraps>
        {REASONS.map((reason) => (
          <Chip
            isSelected={reason === selectedReason}
            key={reason}
            label={t(`library.report.reasons.${reason}`)}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ChipRow>
      <BannerError message={errorMessage} />
    </ModalSheet>
  )
}
