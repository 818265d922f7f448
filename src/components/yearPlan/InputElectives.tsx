import { useTranslation } from 'react-i18next'

import { listPlans } from '../../domain/adventures/adventurePlans'
import type { Adventure } from '../../domain/adventures/adventures'
import FormField from '../forms/FormField'
import { toggleSelection } from '../forms/toggleSelection'
import AppText from '../kit/AppText'
import CardRows from '../kit/CardRows'
import RowCheckbox from '../kit/RowCheckbox'

type Props = {
  choices: readonly Adventure[]
  onChange: (adventureIds: string[]) => void
  value: string[]
}

export default function InputElectives(props: Props): React.ReactElement | null {
  const { choices, onChange, value } = props
  const { t } = useTranslation()
  if (choices.length === 0) {
    return null
  }
  return (
    <FormField hint={t('yearPlan.form.electivesHint')} label={t('yearPlan.form.electives')}>
      <CardRows>
        {choices.map(({ id, name }) => (
          <RowCheckbox
            detail={listPlans(id)
              .map(({ title }) => title)
              .join(', ')}
            isChecked={value.includes(id)}
            key={id}
            onChange={() => onChange(toggleSelection(value, id))}
            title={name}
            trailing={
              <AppText color="textMuted" variant="label">
                {t('yearPlan.meetingCount', { count: listPlans(id).length })}
              </AppText>
            }
          />
        ))}
      </CardRows>
    </FormField>
  )
}
