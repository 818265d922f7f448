import { useNavigation } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import Award from 'lucide-react-native/icons/award'
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up'
import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import TimerOff from 'lucide-react-native/icons/timer-off'
import { useTranslation } from 'react-i18next'

import { sumBy } from '../../domain/collections'
import { getProgramYear } from '../../domain/dens/programYear'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import type { Tone } from '../../global/theme/colors'
import { selectPendingAwards } from '../../redux/awards/awardSelectors'
import {
  selectPendingChangeCount,
  selectSourcesToReview,
} from '../../redux/calendarImport/calendarImportSelectors'
import { selectMeetingWithPendingAwards, selectPlansForPack } from '../../redux/home/homeSelectors'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectPackProfile } from '../../redux/packs/packSelectors'
import { selectYearToStart } from '../../redux/packYear/packYearSelectors'
import { useChooseAwardTarget } from '../awards/useChooseAwardTarget'
import { useToday } from '../hooks/useToday'

type HomeTask = { detail: string; icon: LucideIcon; onPress: () => void; title: string; tone: Tone }

export function useHomeTasks(overdueMeeting: ResolvedMeeting | undefined): HomeTask[] {
  return [
    useFinishTask(overdueMeeting),
    useAwardsTask(),
    useImportTask(),
    useNextYearTask(),
  ].filter((task) => task !== null)
}

/** The live view asks when an overdue meeting ended. */
function useFinishTask(meeting: ResolvedMeeting | undefined): HomeTask | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (!meeting) {
    return null
  }
  return {
    detail: t('home.tasks.finishDetail'),
    icon: TimerOff,
    onPress: () => navigation.navigate('LiveMeeting', { meetingId: meeting.id }),
    title: t('home.tasks.finish', { title: meeting.title }),
    tone: 'warning',
  }
}

function useAwardsTask(): HomeTask | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const meeting = useAppSelector((state) =>
    selectPlansForPack(state, today) ? selectMeetingWithPendingAwards(state, today) : undefined,
  )
  const meetingId = meeting?.id ?? ''
  const awards = useShallowSelector((state) => selectPendingAwards(state, meetingId))
  const chooseTarget = useChooseAwardTarget(meetingId)
  if (!meeting) {
    return null
  }
  const isCanceled = Boolean(meeting.event?.canceledAt)
  return {
    detail: t('awards.carryOver.title', { count: awards.length }),
    icon: Award,
    onPress: () =>
      isCanceled ? chooseTarget(awards) : navigation.navigate('MeetingSummary', { meetingId }),
    title: t(isCanceled ? 'home.tasks.moveAwards' : 'progress.den.wrapUp', {
      title: meeting.title,
    }),
    tone: 'warning',
  }
}

function useImportTask(): HomeTask | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const sources = useShallowSelector(selectSourcesToReview)
  const count = useAppSelector((state) =>
    sumBy(sources, (source) => selectPendingChangeCount(state, source)),
  )
  if (count === 0) {
    return null
  }
  const sourceId = sources.length === 1 ? sources[0]?.id : undefined
  return {
    detail: sources.map(({ name }) => name).join(', '),
    icon: CalendarSync,
    onPress: () => navigation.navigate('CalendarImport', { sourceId }),
    title: t('calendarImport.pending', { count }),
    tone: 'warning',
  }
}

function useNextYearTask(): HomeTask | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const year = useAppSelector((state) =>
    selectPlansForPack(state, today) ? selectYearToStart(state, today) : undefined,
  )
  const { yearStartMonth } = useAppSelector(selectPackProfile)
  if (year === undefined) {
    return null
  }
  const hasBegun = year === getProgramYear(today, yearStartMonth)
  return {
    detail: t(hasBegun ? 'home.tasks.copyYearDetail' : 'packYear.next.summary'),
    icon: CalendarArrowUp,
    onPress: () => navigation.navigate('YearSetup', { year }),
    title: t(hasBegun ? 'packYear.next.currentYear.copy' : 'packYear.next.open'),
    tone: 'primary',
  }
}
