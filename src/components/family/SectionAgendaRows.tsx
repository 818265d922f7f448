import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import RowAgendaEntry from './RowAgendaEntry'

type Props = { entries: readonly CalendarEntry[]; title: string }

/** Events that need no answer now, one row each. */
export default function SectionAgendaRows(props: Props): React.ReactElement | null {
  const { entries, title } = props
  return entries.length > 0 ? (
    <Section title={title}>
      <CardRows>
        {entries.map((entry) => (
          <RowAgendaEntry entry={entry} isPadded key={entry.id} />
        ))}
      </CardRows>
    </Section>
  ) : null
}
