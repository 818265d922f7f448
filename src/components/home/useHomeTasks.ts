import { useNavigation } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up'
import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import TimerOff from 'lucide-react-native/icons/timer-off'
import { useTranslation } from 'react-i18next'

import { sumBy } from '../../domain/collections'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import type { Tone } from '../../global/theme/colors'
import {
  selectPendingChangeCount,
  selectSourcesToReview,
} from '../../redux/calendarImport/calendarImportSelectors'
import { selectPlansForPack } from '../../redux/home/homeSelectors'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectYearToStart } from '../../redux/packYear/packYearSelectors'
import { useToday } from '../hooks/useToday'

type HomeTask = { detail: string; icon: LucideIcon; onPress: () => void; title: string; tone: Tone }

export function useHomeTasks(overdueMeeting: ResolvedMeeting | undefined): HomeTask[] {
  return [useFinishTask(overdueMeeting), useImportTask(), useNextYearTask()].filter(
    (task) => task !== null,
  )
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
  if (year === undefined) {
    return null
  }
  return {
    detail: t('packYear.next.summary'),
    icon: CalendarArrowUp,
    onPress: () => navigation.navigate('YearSetup', { year }),
    title: t('packYear.next.open'),
    tone: 'primary',
  }
}
