import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { DatedDen } from '../../domain/dens/denDirectory'
import { MAX_DEN_LENGTH } from '../../domain/limits'
import type { LocalDate } from '../../domain/time/localTime'
import { type DenError, editDen } from '../../redux/dens/denThunks'
import { useAppDispatch } from '../../redux/hooks'
import InputText from '../forms/InputText'
import BannerNotice from '../kit/BannerNotice'
import ButtonAction from '../kit/ButtonAction'
import ModalForm from '../sheets/ModalForm'
import InputRank from './InputRank'

/** `den` is described as of `date`. */
type Props = { date: LocalDate; den: DatedDen; onClose: () => void }

export default function ModalDenEdit(props: Props): React.ReactElement {
  const { date, den, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const [rank, setRank] = useState(den.rank)
  const [label, setLabel] = useState(den.label)
  const [error, setError] = useState<DenError>()

  function submitForm(): void {
    const denError = dispatch(editDen(den, { label, rank }, date))
    setError(denError)
    if (!denError) {
      onClose()
    }
  }

  return (
    <ModalForm
      footer={<ButtonAction label={t('common.save')} onPress={submitForm} />}
      isDirty={rank !== den.rank || label !== den.label}
      onDismiss={onClose}
      title={t('dens.edit.title')}>
      <InputText
        autoCapitalize="words"
        error={error && t(`dens.errors.${error}`)}
        hint={t('dens.add.labelHint')}
        label={t('dens.add.label')}
        maxLength={MAX_DEN_LENGTH}
        onChangeText={setLabel}
        onSubmitEditing={submitForm}
        returnKeyType="done"
        value={label}
      />
      <InputRank onChange={setRank} value={rank} />
      {rank !== den.rank && den.rank && <BannerNotice message={t('dens.edit.rankWarning')} />}
    </ModalForm>
  )
}
