import { type CalendarEntry, isUpcomingEvent } from '../../domain/calendar/calendarEntries'
import { isOverdue } from '../../domain/live/timing'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { MINUTE_MS } from '../../domain/time/localTime'
import { selectUnplannedEntries } from '../../redux/calendar/calendarSelectors'
import { selectNextMeetings, selectOwnDenIds } from '../../redux/home/homeSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectOwnRun } from '../../redux/live/liveSelectors'
import { selectMeeting } from '../../redux/meetings/meetingSelectors'
import { selectActiveMembership } from '../../redux/packs/packSelectors'
import { useClockValue } from '../hooks/useClockValue'
import { useLocalNow } from '../hooks/useLocalNow'
import { useToday } from '../hooks/useToday'

export type OwnDen = { denId: string; meeting: ResolvedMeeting | undefined }

export type HomeMeetings = {
  /** The meeting whose timer this phone left running long after its end. */
  overdueMeeting: ResolvedMeeting | undefined
  /** The dens that the user leads, each with its next meeting. */
  ownDens: OwnDen[]
  /** The next meeting apart from `ownDens`. Undefined if one of their meetings is earlier. */
  packMeeting: ResolvedMeeting | undefined
  runningMeeting: ResolvedMeeting | undefined
  /** The meetings that have a card. */
  shownMeetings: ResolvedMeeting[]
  /** The next pack night if it has no plan. It takes the place of a later `packMeeting`. */
  unplannedEntry: CalendarEntry | undefined
}

export function useHomeMeetings(): HomeMeetings {
  const today = useToday()
  const run = useAppSelector(selectOwnRun)
  const runMeeting = useAppSelector((state) => selectMeeting(state, run?.meetingId))
  const isRunOverdue = useClockValue((now) => run && isOverdue(run, now), MINUTE_MS)
  const overdueMeeting = isRunOverdue ? runMeeting : undefined
  const runningMeeting = isRunOverdue ? undefined : runMeeting
  const meetings = useAppSelector((state) => selectNextMeetings(state, today, overdueMeeting?.id))
  const ownDens = useAppSelector((state) => selectOwnDenIds(state, today)).map((denId) => ({
    denId,
    meeting: meetings.find(({ event }) => event?.denIds.includes(denId)),
  }))
  const denMeetings = ownDens.flatMap(({ meeting }) => meeting ?? [])
  const next = useNextPackMeeting(meetings, ownDens.length > 0)
  const nextDate = next.meeting?.date ?? next.unplannedEntry?.startDate ?? today
  const isNextShown = !runningMeeting && denMeetings.every(({ date }) => nextDate <= date)
  const packMeeting = isNextShown ? next.meeting : undefined
  return {
    overdueMeeting,
    ownDens,
    packMeeting,
    runningMeeting,
    shownMeetings: [runningMeeting ?? packMeeting ?? [], denMeetings].flat(),
    unplannedEntry: isNextShown ? next.unplannedEntry : undefined,
  }
}

/** The pack's leader and the dens' leaders skip the meetings of dens that they do not lead. */
function useNextPackMeeting(
  meetings: readonly ResolvedMeeting[],
  leadsDen: boolean,
): { meeting?: ResolvedMeeting; unplannedEntry?: CalendarEntry } {
  const now = useLocalNow()
  const leadsPack = useAppSelector((state) => selectActiveMembership(state)?.role === 'leader')
  const unplannedEntry = useAppSelector((state) => selectUnplannedEntries(state, now.date)).find(
    (entry) => entry.type === 'pack_night' && isUpcomingEvent(entry, now),
  )
  const meeting =
    leadsPack || leadsDen ? meetings.find(({ event }) => !event?.denIds.length) : meetings[0]
  const isUnplannedFirst = unplannedEntry && (!meeting || unplannedEntry.startDate < meeting.date)
  if (isUnplannedFirst && (leadsPack || !leadsDen)) {
    return { unplannedEntry }
  }
  return { meeting: meeting ?? (leadsDen ? undefined : meetings[0]) }
}
