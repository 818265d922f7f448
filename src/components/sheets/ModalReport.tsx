import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppDispatch } from '../../redux/hooks'
import { toastShown } from '../../redux/toast/toastSlice'
import { useRequest } from '../hooks/useRequest'
import AppText from '../kit/AppText'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import ModalSheet from './ModalSheet'

type Props<Reason> = {
  getReasonLabel: (reason: Reason) => string
  message: string
  onClose: () => void
  onSubmit: (reason: Reason) => Promise<void>
  reasons: Reason[]
  title: string
}

/** Asks for a reason, and sends a report to the moderators. */
export default function ModalReport<Reason extends string>(
  props: Props<Reason>,
): React.ReactElement {
  const { getReasonLabel, message, onClose, onSubmit, reasons, title } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { errorMessage, isPending, runRequest } = useRequest()
  const [selectedReason, setSelectedReason] = useState<Reason>()

  async function submitReport(reason: Reason): Promise<void> {
    await onSubmit(reason)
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
      title={title}>
      <AppText color="textMuted">{message}</AppText>
      <ChipRow flexWrap>
        {reasons.map((reason) => (
          <Chip
            isSelected={reason === selectedReason}
            key={reason}
            label={getReasonLabel(reason)}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ChipRow>
      <BannerError message={errorMessage} />
    </ModalSheet>
  )
}
