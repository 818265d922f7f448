import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { MAX_SUPPLY_QUANTITY, MAX_TITLE_LENGTH } from '../../domain/limits'
import type { Supply, SupplyBasis } from '../../generated/api'
import FieldCount from '../forms/FieldCount'
import FieldText from '../forms/FieldText'
import ButtonAction from '../kit/ButtonAction'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import RowCheckbox from '../kit/RowCheckbox'
import ModalForm from '../sheets/ModalForm'
import type { CloseSheet } from '../sheets/useShowSheet'

const BASES: readonly SupplyBasis[] = ['meeting', 'scout', 'pair']
const NEW_SUPPLY: Supply = { isConsumable: false, name: '', per: 'meeting', quantity: 1 }

type Props = { onClose: CloseSheet<Supply>; supply?: Supply }

export default function ModalSupply(props: Props): React.ReactElement {
  const { onClose, supply } = props
  const { t } = useTranslation()
  const { control, formState, handleSubmit } = useForm({ defaultValues: supply ?? NEW_SUPPLY })
  const per = useController({ control, name: 'per' }).field
  const isConsumable = useController({ control, name: 'isConsumable' }).field
  const submitForm = handleSubmit((values) => onClose({ ...values, name: values.name.trim() }))
  return (
    <ModalForm
      footer={<ButtonAction label={t('common.done')} onPress={submitForm} />}
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t(supply ? 'preparation.supply.edit' : 'preparation.supply.add')}>
      <FieldText
        autoFocus={!supply}
        control={control}
        label={t('preparation.supply.name')}
        maxLength={MAX_TITLE_LENGTH}
        name="name"
        placeholder={t('preparation.supply.namePlaceholder')}
        requiredMessage={t('preparation.supply.nameRequired')}
        returnKeyType="done"
      />
      <FieldCount
        control={control}
        label={t('preparation.supply.quantity')}
        max={MAX_SUPPLY_QUANTITY}
        min={1}
        name="quantity"
      />
      <ChipRow flexWrap>
        {BASES.map((basis) => (
          <Chip
            isSelected={basis === per.value}
            key={basis}
            label={t(`preparation.bases.${basis}`)}
            onPress={() => per.onChange(basis)}
          />
        ))}
      </ChipRow>
      <RowCheckbox
        detail={t('preparation.supply.consumableDetail')}
        isChecked={isConsumable.value}
        isOutlined
        onChange={isConsumable.onChange}
        title={t('preparation.supply.consumable')}
      />
    </ModalForm>
  )
}
