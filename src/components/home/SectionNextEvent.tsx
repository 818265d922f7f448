import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import {
  type CalendarEntry,
  filterEntries,
  isUpcomingEvent,
} from '../../domain/calendar/calendarEntries'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectEventHeadcount } from '../../redux/responses/responseSelectors'
import { getDateCaption } from '../calendar/getDateCaption'
import RowEntry from '../calendar/RowEntry'
import { useLocalNow } from '../hooks/useLocalNow'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'

type Props = {
  /** Other dens' events are skipped. If empty, any other event takes precedence over den meetings. */
  denIds: readonly string[]
  /** An event without a plan that Home shows above. It is skipped. */
  shownEventId: string | undefined
  /** The meetings that Home shows above. Their events and their dens' later meetings are skipped. */
  shownMeetings: readonly ResolvedMeeting[]
}

export default function SectionNextEvent(props: Props): React.ReactElement | null {
  const { denIds, shownEventId, shownMeetings } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const now = useLocalNow()
  const entries = filterEntries(useAppSelector(selectCalendarEntries), { denIds, types: [] })
    .filter((entry) => isUpcomingEvent(entry, now) && entry.id !== shownEventId)
    .filter((entry) => !shownMeetings.some((meeting) => isRedundant(entry, meeting)))
  const nextEntry =
    entries.find(({ type }) => denIds.length > 0 || type !== 'den_meeting') ?? entries[0]
  const count = useAppSelector(
    (state) => nextEntry && selectEventHeadcount(state, nextEntry.id)?.total,
  )
  if (!nextEntry) {
    return null
  }
  return (
    <Section
      action={
        <ButtonLink
          label={t('common.tabs.calendar')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' })}
        />
      }
      title={t('home.nextEvent')}>
      <CardRows>
        <RowEntry
          dateCaption={getDateCaption(nextEntry.startDate, now.date)}
          entry={nextEntry}
          summary={count ? t('responses.headcount.peopleComing', { count }) : undefined}
        />
      </CardRows>
    </Section>
  )
}

function isRedundant(entry: CalendarEntry, { date, event }: ResolvedMeeting): boolean {
  const isLaterDenMeeting =
    entry.type === 'den_meeting' &&
    entry.startDate > date &&
    entry.denIds.some((denId) => event?.denIds.includes(denId))
  return entry.id === event?.id || isLaterDenMeeting
}
