import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { GearDraft } from '../../domain/campouts/gear'
import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from '../../domain/limits'
import { selectAssignees } from '../../redux/campouts/campoutSelectors'
import { useShallowSelector } from '../../redux/hooks'
import FieldText from '../forms/FieldText'
import InputSuggested from '../forms/InputSuggested'

type Props = {
  autoFocus?: boolean
  campoutId: string
  control: Control<GearDraft>
  onSubmit: () => void
}

export default function FormGear(props: Props): React.ReactElement {
  const { autoFocus, campoutId, control, onSubmit } = props
  const { t } = useTranslation()
  const assignee = useController({ control, name: 'assignee' }).field
  const suggestions = useShallowSelector((state) => selectAssignees(state, campoutId))
  return (
    <>
      <FieldText
        autoFocus={autoFocus}
        control={control}
        label={t('campouts.gear.name')}
        maxLength={MAX_TITLE_LENGTH}
        name="name"
        onSubmitEditing={() => onSubmit()}
        placeholder={t('campouts.gear.namePlaceholder')}
        requiredMessage={t('campouts.gear.nameRequired')}
        returnKeyType="done"
        submitBehavior="submit"
      />
      <InputSuggested
        label={t('campouts.gear.assignee')}
        maxLength={MAX_NAME_LENGTH}
        onChange={assignee.onChange}
        otherLabel={t('common.someoneElse')}
        suggestions={suggestions}
        value={assignee.value}
      />
    </>
  )
}
