import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import InputDens from '../dens/InputDens'
import ButtonAction from '../kit/ButtonAction'
import ModalForm from '../sheets/ModalForm'
import type { CloseSheet } from '../sheets/useShowSheet'

type Props = { onClose: CloseSheet<string>; scoutCount: number }

/** Closes with the chosen den's id. */
export default function ModalMoveScouts(props: Props): React.ReactElement {
  const { onClose, scoutCount } = props
  const { t } = useTranslation()
  const [denIds, setDenIds] = useState<string[]>([])
  const hasDen = denIds.length > 0
  return (
    <ModalForm
      footer={
        <ButtonAction
          isDisabled={!hasDen}
          label={t('scouts.move.confirm', { count: scoutCount })}
          onPress={() => onClose(denIds[0])}
        />
      }
      isDirty={hasDen}
      onDismiss={onClose}
      title={t('scouts.move.title')}>
      <InputDens isSingle label={t('scouts.form.den')} onChange={setDenIds} value={denIds} />
    </ModalForm>
  )
}
