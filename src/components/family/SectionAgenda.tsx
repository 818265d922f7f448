import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { selectOwnRsvp } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import Section from '../kit/Section'
import CardAgendaEntry from './CardAgendaEntry'

type Props = { entries: readonly CalendarEntry[] }

/** Its title is the RSVP question while one of `entries` is unanswered. */
export default function SectionAgenda(props: Props): React.ReactElement | null {
  const { entries } = props
  const { t } = useTranslation()
  const hasUnansweredEvent = useAppSelector((state) =>
    entries.some(({ id }) => !selectOwnRsvp(state, id)),
  )
  return entries.length > 0 ? (
    <Section title={t(hasUnansweredEvent ? 'responses.rsvp.question' : 'family.comingUp')}>
      {entries.map((entry) => (
        <CardAgendaEntry entry={entry} key={entry.id} />
      ))}
    </Section>
  ) : null
}
