import { useNavigation } from '@react-navigation/native'
import Award from 'lucide-react-native/icons/award'
import HandHelping from 'lucide-react-native/icons/hand-helping'
import { useTranslation } from 'react-i18next'

import { sumBy } from '../../domain/collections'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { countOpenSpots, listOpenSheets } from '../../domain/responses/sheets'
import { addDays, type LocalDate } from '../../domain/time/localTime'
import { selectAwardProgress } from '../../redux/awards/awardSelectors'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { selectOwnDenIds, selectPlansForPack } from '../../redux/home/homeSelectors'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectSheetsByEventId } from '../../redux/responses/responseSelectors'
import { useLocalNow } from '../hooks/useLocalNow'
import { useToday } from '../hooks/useToday'
import type { HomeCount } from './CardCount'

// Later meetings and events are not counted.
const LOOKAHEAD_DAYS = 14

/** The awards to give and the open spots of the next two weeks. A count of zero is omitted. */
export function useHomeCounts(meetings: readonly ResolvedMeeting[]): HomeCount[] {
  const lastDate = addDays(useToday(), LOOKAHEAD_DAYS)
  return [
    useAwardCount(meetings.filter(({ date }) => date <= lastDate)),
    useOpenSpotCount(lastDate),
  ].filter((homeCount) => homeCount !== null)
}

/** Counts the pending awards of the first of `meetings` that has one. */
function useAwardCount(meetings: readonly ResolvedMeeting[]): HomeCount | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const counts = useShallowSelector((state) =>
    meetings.map(({ id }) => {
      const { givenCount, totalCount } = selectAwardProgress(state, id)
      return totalCount - givenCount
    }),
  )
  const index = counts.findIndex((value) => value > 0)
  const count = counts[index]
  const meetingId = meetings[index]?.id
  if (!meetingId || !count) {
    return null
  }
  return {
    count,
    icon: Award,
    label: t('home.counts.awards', { count }),
    onPress: () => navigation.navigate('MeetingEditor', { initialTab: 'awards', meetingId }),
    tone: 'purple',
  }
}

function useOpenSpotCount(lastDate: LocalDate): HomeCount | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const now = useLocalNow()
  const plansForPack = useAppSelector((state) => selectPlansForPack(state, now.date))
  const ownDenIds = useAppSelector((state) => selectOwnDenIds(state, now.date))
  const events = useAppSelector(selectCalendarEntries)
    .filter(({ startDate }) => startDate <= lastDate)
    .filter(({ denIds }) => plansForPack || denIds.some((denId) => ownDenIds.includes(denId)))
  const sheets = listOpenSheets(events, useAppSelector(selectSheetsByEventId), now)
  const count = sumBy(sheets, ({ sheet }) =>
    countOpenSpots({ cap: sheet.cap, claimCount: sheet.claims.length }),
  )
  if (count === 0) {
    return null
  }
  return {
    count,
    icon: HandHelping,
    label: t('home.counts.openSpots', { count }),
    onPress: () => navigation.navigate('LeaderSignups'),
    tone: 'orange',
  }
}
