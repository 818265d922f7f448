import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { joinDetails } from '../../domain/text'
import { useFormatDens } from '../dens/useFormatDens'
import FormField from '../forms/FormField'
import { useClockFormat } from '../hooks/useClockFormat'
import RowCheckbox from '../kit/RowCheckbox'

type Props = {
  eventId: string | null
  events: readonly CalendarEntry[]
  hint?: string
  onChange: (event: CalendarEntry | null) => void
}

/** Chooses which of `events`, if any, a meeting is the plan of. */
export default function InputPlanEvent(props: Props): React.ReactElement | null {
  const { eventId, events, hint, onChange } = props
  const { t } = useTranslation()
  const formatDens = useFormatDens()
  const { formatTime } = useClockFormat()
  if (events.length === 0) {
    return null
  }
  return (
    <FormField hint={hint} label={t('meetings.details.event')}>
      {events.map((event) => (
        <RowCheckbox
          detail={joinDetails(
            event.isAllDay ? t('calendar.allDay') : formatTime(event.startTime),
            formatDens(event.denIds, event.startDate) || t('calendar.wholePack'),
          )}
          isChecked={event.id === eventId}
          isOutlined
          key={event.id}
          onChange={(isChecked) => onChange(isChecked ? event : null)}
          title={event.title}
        />
      ))}
    </FormField>
  )
}
