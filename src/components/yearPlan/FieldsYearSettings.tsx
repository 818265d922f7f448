import { useTranslation } from 'react-i18next'

import { formatDate } from '../../domain/time/formatting'
import {
  findSettingsErrors,
  listElectiveChoices,
  type SettingsErrors,
} from '../../domain/yearPlan/yearSettings'
import type { YearDraft } from '../../redux/yearPlan/yearPlanThunks'
import InputLocation from '../calendar/InputLocation'
import InputDateTime from '../forms/InputDateTime'
import InputElectives from './InputElectives'
import InputFinishedAdventures from './InputFinishedAdventures'
import InputPattern from './InputPattern'
import type { ChangeSettings } from './useYearDraft'

type Props = { draft: YearDraft; onChange: ChangeSettings }

export default function FieldsYearSettings(props: Props): React.ReactElement {
  const { draft, onChange } = props
  const { context, settings, today } = draft
  const { t } = useTranslation()
  const errors = findSettingsErrors(context, settings, today)

  function formatError(field: keyof SettingsErrors): string | undefined {
    const error = errors[field]
    const date = formatDate(context.lastDate, 'monthDayYear')
    return error && t(`yearPlan.form.errors.${error}`, { date })
  }

  return (
    <>
      <InputPattern
        error={formatError('pattern')}
        onChange={(pattern) => onChange({ pattern })}
        value={settings.pattern}
      />
      <InputDateTime
        date={{
          label: t('yearPlan.form.startDate'),
          onChange: (startDate) => onChange({ startDate }),
          value: settings.startDate,
        }}
        error={formatError('startDate')}
        time={{
          label: t('yearPlan.form.startTime'),
          onChange: (startTime) => onChange({ startTime }),
          value: settings.startTime,
        }}
      />
      <InputLocation onChange={(location) => onChange({ location })} value={settings.location} />
      <InputDateTime
        date={{
          label: t('yearPlan.form.finishDate'),
          onChange: (finishDate) => onChange({ finishDate }),
          value: settings.finishDate,
        }}
        error={formatError('finishDate')}
      />
      <InputFinishedAdventures
        context={context}
        onChange={(finishedAdventureIds) => onChange({ finishedAdventureIds })}
        value={settings.finishedAdventureIds}
      />
      <InputElectives
        choices={listElectiveChoices(context, settings.finishedAdventureIds)}
        onChange={(electiveIds) => onChange({ electiveIds })}
        value={settings.electiveIds}
      />
    </>
  )
}
