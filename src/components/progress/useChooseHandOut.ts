import CalendarIcon from 'lucide-react-native/icons/calendar'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import type { ScoutAdventure } from '../../domain/progress/scoutProgress'
import { formatStandaloneDate } from '../../domain/time/formatting'
import { selectAwardMeetings } from '../../redux/awards/awardTargets'
import type { AwardTarget } from '../../redux/awards/earnedAwardThunks'
import { useAppStore } from '../../redux/hooks'
import { useToday } from '../hooks/useToday'
import { useShowActions } from '../sheets/useShowActions'

const MAX_LISTED_MEETINGS = 30

type Request = {
  entries: readonly ScoutAdventure[]
  /** The meeting that records awards handed out now. */
  heldMeeting: ResolvedMeeting | undefined
  /** Receives null for "Decide later". */
  onChoose: (target: AwardTarget | null) => void
}

/** Returns a function that asks when earned awards are handed out. */
export function useChooseHandOut(): (request: Request) => void {
  const { t } = useTranslation()
  const store = useAppStore()
  const showActions = useShowActions()
  const today = useToday()
  return ({ entries, heldMeeting, onChoose }) => {
    const scouts = entries.map(({ scout }) => scout)
    const meetings = selectAwardMeetings(store.getState(), scouts, today)
      .filter(({ id }) => id !== heldMeeting?.id)
      .slice(0, MAX_LISTED_MEETINGS)
    showActions(t('progress.awards.chooseTitle'), [
      heldMeeting !== undefined && {
        detail: t('progress.awards.nowDetail', { title: heldMeeting.title }),
        icon: CircleCheck,
        label: t('progress.awards.now'),
        onPress: () => onChoose({ isGiven: true, meeting: heldMeeting }),
        tone: 'success',
      },
      ...meetings.map((meeting) => ({
        detail: formatStandaloneDate(meeting.date),
        icon: CalendarIcon,
        label: meeting.title,
        onPress: () => onChoose({ isGiven: false, meeting }),
      })),
      {
        detail: t(
          meetings.length > 0 ? 'progress.awards.laterDetail' : 'progress.awards.noMeeting',
        ),
        icon: Clock,
        label: t('progress.awards.later'),
        onPress: () => onChoose(null),
        tone: 'neutral',
      },
    ])
  }
}
