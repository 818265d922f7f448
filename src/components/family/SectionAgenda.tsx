import { useTranslation } from 'react-i18next'

import { selectOwnRsvp } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import Section from '../kit/Section'
import CardAgendaEntry from './CardAgendaEntry'
import type { AgendaItem } from './useFamilyAgenda'

type Props = {
  items: readonly AgendaItem[]
  /** Defaults to the RSVP question while one of `items` is unanswered. */
  title?: string
}

export default function SectionAgenda(props: Props): React.ReactElement | null {
  const { items, title } = props
  const { t } = useTranslation()
  const hasUnansweredEvent = useAppSelector((state) =>
    items.some(({ entry }) => !entry.isCanceled && !selectOwnRsvp(state, entry.id)),
  )
  return items.length > 0 ? (
    <Section title={title ?? t(hasUnansweredEvent ? 'responses.rsvp.question' : 'family.comingUp')}>
      {items.map((item) => (
        <CardAgendaEntry key={item.entry.id} {...item} />
      ))}
    </Section>
  ) : null
}
