import type { UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { formatScoutName } from '../../domain/scouts/names'
import type { ScoutDraft } from '../../domain/scouts/roster'
import { useAppDispatch } from '../../redux/hooks'
import { addScouts } from '../../redux/scouts/scoutThunks'
import { toastShown } from '../../redux/toast/toastSlice'
import ButtonAction from '../kit/ButtonAction'
import Card from '../kit/Card'
import FormScout from './FormScout'
import { useConfirmFirstName } from './useConfirmFirstName'

type Props = { form: UseFormReturn<ScoutDraft>; onAdded: () => void }

/** Adds one scout after another. The den stays selected and the keyboard stays open. */
export default function CardAddScout(props: Props): React.ReactElement {
  const { form, onAdded } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirmFirstName = useConfirmFirstName()

  const submitForm = form.handleSubmit(async (values) => {
    const draft = await confirmFirstName(values)
    if (draft && dispatch(addScouts([draft]))) {
      const name = formatScoutName(draft)
      dispatch(toastShown(t('scouts.addedName', { name })))
      form.resetField('firstName')
      form.resetField('lastInitial')
      form.setFocus('firstName')
      onAdded()
    }
  })

  return (
    <Card>
      <FormScout
        button={<ButtonAction label={t('common.add')} onPress={submitForm} />}
        collapsesDen
        form={form}
        onSubmit={submitForm}
      />
    </Card>
  )
}
