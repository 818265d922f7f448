import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { parseDenName } from '../../domain/dens/denNames'
import type { Rank } from '../../domain/dens/ranks'
import { MAX_DEN_LENGTH } from '../../domain/limits'
import type { LocalDate } from '../../domain/time/localTime'
import { addDen } from '../../redux/dens/denThunks'
import { useAppDispatch } from '../../redux/hooks'
import InputText from '../forms/InputText'
import ButtonAction from '../kit/ButtonAction'
import ModalForm from '../sheets/ModalForm'
import type { CloseSheet } from '../sheets/useShowSheet'
import InputRank from './InputRank'

type Props = { date: LocalDate; onClose: CloseSheet<string> }

/** Adds a den that has the chosen rank on `date`, and closes with its id. */
export default function ModalDenCreate(props: Props): React.ReactElement {
  const { date, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const [rank, setRank] = useState<Rank>()
  const [text, setText] = useState('')
  const [isSubmitted, setIsSubmitted] = useState(false)
  const isDirty = rank !== undefined || text.trim() !== ''

  function submitForm(): void {
    const name = parseDenName(text)
    const denId = dispatch(addDen({ label: name.label, rank: rank ?? name.rank }, date))
    setIsSubmitted(true)
    if (denId) {
      onClose(denId)
    }
  }

  return (
    <ModalForm
      footer={<ButtonAction label={t('dens.add.submit')} onPress={submitForm} />}
      isDirty={isDirty}
      onDismiss={onClose}
      title={t('dens.add.open')}>
      <InputRank onChange={setRank} value={rank} />
      <InputText
        autoCapitalize="words"
        error={isSubmitted && !isDirty ? t('dens.errors.unnamed') : undefined}
        hint={t('dens.add.labelHint')}
        label={t('dens.add.label')}
        maxLength={MAX_DEN_LENGTH}
        onChangeText={setText}
        onSubmitEditing={submitForm}
        returnKeyType="done"
        value={text}
      />
    </ModalForm>
  )
}
