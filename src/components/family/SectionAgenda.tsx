import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import Section from '../kit/Section'
import CardAgendaEntry from './CardAgendaEntry'

type Props = { entries: readonly CalendarEntry[]; title: string }

export default function SectionAgenda(props: Props): React.ReactElement | null {
  const { entries, title } = props
  return entries.length > 0 ? (
    <Section title={title}>
      {entries.map((entry) => (
        <CardAgendaEntry entry={entry} key={entry.id} />
      ))}
    </Section>
  ) : null
}
