import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import ButtonAction from '../kit/ButtonAction'
import ModalForm from '../sheets/ModalForm'
import type { CloseSheet } from '../sheets/useShowSheet'
import InputDen from './InputDen'

type Props = { onClose: CloseSheet<string>; scoutCount: number }

/** Closes with the chosen den. */
export default function ModalMoveScouts(props: Props): React.ReactElement {
  const { onClose, scoutCount } = props
  const { t } = useTranslation()
  const [den, setDen] = useState('')
  const hasDen = den.trim() !== ''
  return (
    <ModalForm
      footer={
        <ButtonAction
          isDisabled={!hasDen}
          label={t('scouts.move.confirm', { count: scoutCount })}
          onPress={() => onClose(den.trim())}
        />
      }
      isDirty={hasDen}
      onDismiss={onClose}
      title={t('scouts.move.title')}>
      <InputDen onChange={setDen} value={den} />
    </ModalForm>
  )
}
