import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import InputDens from '../forms/InputDens'
import ButtonAction from '../kit/ButtonAction'
import ModalSheet from '../sheets/ModalSheet'
import type { CloseSheet } from '../sheets/useShowSheet'

type Props = {
  initialDens: readonly string[]
  onClose: CloseSheet<readonly string[]>
  usedDens: readonly string[]
}

export default function ModalDenFilter(props: Props): React.ReactElement {
  const { initialDens, onClose, usedDens } = props
  const { t } = useTranslation()
  const [dens, setDens] = useState(initialDens)
  return (
    <ModalSheet
      footer={<ButtonAction label={t('common.done')} onPress={() => onClose(dens)} />}
      onDismiss={onClose}
      title={t('calendar.filter.title')}>
      <InputDens
        emptyLabel={t('calendar.filter.allDens')}
        extraChoices={usedDens}
        hint={t('calendar.filter.hint')}
        onChange={setDens}
        value={dens}
      />
    </ModalSheet>
  )
}
