import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import InputDens from '../dens/InputDens'
import ButtonAction from '../kit/ButtonAction'
import ModalSheet from '../sheets/ModalSheet'
import type { CloseSheet } from '../sheets/useShowSheet'

type Props = {
  initialDenIds: readonly string[]
  onClose: CloseSheet<readonly string[]>
}

export default function ModalDenFilter(props: Props): React.ReactElement {
  const { initialDenIds, onClose } = props
  const { t } = useTranslation()
  const [denIds, setDenIds] = useState(initialDenIds)
  return (
    <ModalSheet
      footer={<ButtonAction label={t('common.done')} onPress={() => onClose(denIds)} />}
      onDismiss={onClose}
      title={t('calendar.filter.title')}>
      <InputDens
        emptyLabel={t('calendar.filter.allDens')}
        hint={t('calendar.filter.hint')}
        isFilter
        onChange={setDenIds}
        value={denIds}
      />
    </ModalSheet>
  )
}
