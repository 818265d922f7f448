import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { joinDetails } from '../../domain/text'
import FormField from '../forms/FormField'
import { useClockFormat } from '../hooks/useClockFormat'
import RowCheckbox from '../kit/RowCheckbox'
import { formatDens } from './formatDens'

type Props = {
  eventId: string | null
  events: readonly CalendarEntry[]
  onChange: (event: CalendarEntry | null) => void
}

/** Links a meeting to at most one of `events`. */
export default function InputEventLink(props: Props): React.ReactElement | null {
  const { eventId, events, onChange } = props
  const { t } = useTranslation()
  const { formatTime } = useClockFormat()
  if (events.length === 0) {
    return null
  }
  return (
    <FormField hint={t('calendar.link.hint')} label={t('calendar.link.label')}>
      {events.map((event) => (
        <RowCheckbox
          detail={joinDetails(
            event.isAllDay ? t('calendar.allDay') : formatTime(event.startTime),
            formatDens(event.dens),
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
