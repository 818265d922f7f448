import { useNavigation } from '@react-navigation/native'
import Award from 'lucide-react-native/icons/award'
import HandHelping from 'lucide-react-native/icons/hand-helping'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { useTranslation } from 'react-i18next'

import { sumBy } from '../../domain/collections'
import { countOpenSpots, listOpenSheets } from '../../domain/responses/sheets'
import { selectAwardProgress } from '../../redux/awards/awardSelectors'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectSheetsByEventId } from '../../redux/responses/responseSelectors'
import { selectCurrentScouts } from '../../redux/scouts/scoutSelectors'
import { useLocalNow } from '../hooks/useLocalNow'
import type { HomeCount } from './CardCount'

const MAX_CARD_COUNT = 2

/** The first of awards to give, open spots and scouts that the pack has anything to count for. */
export function useHomeCounts(meetingId: string | undefined): HomeCount[] {
  return [useAwardCount(meetingId), useOpenSpotCount(), useScoutCount()]
    .filter((homeCount) => homeCount !== null)
    .slice(0, MAX_CARD_COUNT)
}

function useAwardCount(meetingId: string | undefined): HomeCount | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const count = useAppSelector((state) => {
    const progress = meetingId && selectAwardProgress(state, meetingId)
    return progress ? progress.totalCount - progress.givenCount : 0
  })
  if (!meetingId || count === 0) {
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

function useOpenSpotCount(): HomeCount | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const sheetsByEventId = useAppSelector(selectSheetsByEventId)
  const events = useAppSelector(selectCalendarEntries)
  const sheets = listOpenSheets(events, sheetsByEventId, useLocalNow()).map(({ sheet }) => sheet)
  if (sheets.length === 0) {
    return null
  }
  const count = sumBy(sheets, ({ cap, claims }) =>
    countOpenSpots({ cap, claimCount: claims.length }),
  )
  return {
    count,
    icon: HandHelping,
    label: t('home.counts.openSpots', { count }),
    onPress: () => navigation.navigate('LeaderSignups'),
    tone: 'orange',
  }
}

function useScoutCount(): HomeCount | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const count = useAppSelector((state) => selectCurrentScouts(state).length)
  if (count === 0) {
    return null
  }
  return {
    count,
    icon: PawPrint,
    label: t('home.counts.scouts'),
    onPress: () => navigation.navigate('Scouts'),
    tone: 'teal',
  }
}
