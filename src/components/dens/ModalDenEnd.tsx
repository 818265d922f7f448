import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { LocalDate } from '../../domain/time/localTime'
import InputDateTime from '../forms/InputDateTime'
import ButtonAction from '../kit/ButtonAction'
import ModalPrompt from '../sheets/ModalPrompt'
import type { CloseSheet } from '../sheets/useShowSheet'

type Props = { denName: string; onClose: CloseSheet<LocalDate>; today: LocalDate }

/** Closes with the den's last day. */
export default function ModalDenEnd(props: Props): React.ReactElement {
  const { denName, onClose, today } = props
  const { t } = useTranslation()
  const [lastDate, setLastDate] = useState(today)
  return (
    <ModalPrompt
      footer={
        <>
          <ButtonAction label={t('dens.end.confirm')} onPress={() => onClose(lastDate)} />
          <ButtonAction label={t('common.cancel')} onPress={onClose} variant="plain" />
        </>
      }
      icon={GraduationCap}
      message={t('dens.end.message')}
      onDismiss={onClose}
      title={t('dens.end.title', { den: denName })}>
      <InputDateTime
        date={{ label: t('dens.end.lastDay'), onChange: setLastDate, value: lastDate }}
      />
    </ModalPrompt>
  )
}
