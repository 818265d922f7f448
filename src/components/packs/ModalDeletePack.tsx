import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Pack } from '../../generated/api'
import { deletePack } from '../../redux/memberships/packThunks'
import ModalRequestForm from '../account/ModalRequestForm'
import InputText from '../forms/InputText'
import AppText from '../kit/AppText'
import type { CloseSheet } from '../sheets/useShowSheet'

type Props = { onClose: CloseSheet<boolean>; pack: Pack }

export default function ModalDeletePack(props: Props): React.ReactElement {
  const { onClose, pack } = props
  const { t } = useTranslation()
  const [enteredNumber, setEnteredNumber] = useState('')
  return (
    <ModalRequestForm
      canSubmit={enteredNumber.trim() === pack.number}
      isDestructive
      isDirty={false}
      onClose={onClose}
      request={deletePack(pack.id)}
      submitLabel={t('packs.delete.submit')}
      title={t('packs.delete.title', { number: pack.number })}>
      <AppText color="textMuted">{t('packs.delete.message')}</AppText>
      <InputText
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        label={t('packs.delete.confirmation', { number: pack.number })}
        onChangeText={setEnteredNumber}
        returnKeyType="done"
        value={enteredNumber}
      />
    </ModalRequestForm>
  )
}
