import type { UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { formatScoutName } from '../../domain/scouts/names'
import { normalizeScout, type ScoutDraft } from '../../domain/scouts/roster'
import { useAppDispatch } from '../../redux/hooks'
import { addScouts } from '../../redux/scouts/scoutThunks'
import { toastShown } from '../../redux/toast/toastSlice'
import ButtonAction from '../kit/ButtonAction'
import Card from '../kit/Card'
import FormScout from './FormScout'

type Props = { form: UseFormReturn<ScoutDraft>; onAdded: () => void }

/** Adds one scout after another. The den stays selected and the keyboard stays open. */
export default function CardAddScout(props: Props): React.ReactElement {
  const { form, onAdded } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()

  const submitForm = form.handleSubmit((draft) => {
    if (dispatch(addScouts([draft]))) {
      const name = formatScoutName(normalizeScout(draft))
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
        form={form}
        onSubmit={submitForm}
      />
    </Card>
  )
}
