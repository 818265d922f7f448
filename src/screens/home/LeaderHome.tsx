import ButtonChat from '../../components/chat/ButtonChat'
import SectionUnread from '../../components/chat/SectionUnread'
import HomeLayout from '../../components/home/HomeLayout'
import RowHomeCounts from '../../components/home/RowHomeCounts'
import RowReachFamilies from '../../components/home/RowReachFamilies'
import SectionNextEvent from '../../components/home/SectionNextEvent'
import SectionSetup from '../../components/home/SectionSetup'
import SectionsMeetings from '../../components/home/SectionsMeetings'
import SectionTasks from '../../components/home/SectionTasks'
import StateNotDownloaded from '../../components/home/StateNotDownloaded'
import { useHomeCounts } from '../../components/home/useHomeCounts'
import { useHomeMeetings } from '../../components/home/useHomeMeetings'
import { useNextEntry } from '../../components/home/useNextEntry'
import { useToday } from '../../components/hooks/useToday'
import ButtonNotifications from '../../components/notifications/ButtonNotifications'
import ButtonSafety from '../../components/safety/ButtonSafety'
import { useAppSelector } from '../../redux/hooks'
import { selectIsFirstPullPending, selectRecords } from '../../redux/planning/planningSelectors'

export default function LeaderHome(): React.ReactElement {
  const today = useToday()
  const homeMeetings = useHomeMeetings()
  const { overdueMeeting, ownDens, shownMeetings, unplannedEntry } = homeMeetings
  const nextEntry = useNextEntry(homeMeetings)
  const counts = useHomeCounts(shownMeetings)
  const isFirstPullPending = useAppSelector(selectIsFirstPullPending)
  const hasEvents = useAppSelector((state) => selectRecords(state, 'event').length > 0)
  const hasMeetingToday =
    shownMeetings.some(({ date }) => date <= today) || unplannedEntry?.startDate === today
  const hasEventToday = nextEntry !== undefined && nextEntry.startDate <= today
  const nextEvent = nextEntry && <SectionNextEvent entry={nextEntry} />
  const tasks = <SectionTasks overdueMeeting={overdueMeeting} />
  const actions = (
    <>
      <ButtonSafety />
      <ButtonNotifications />
      <ButtonChat />
    </>
  )
  return (
    <HomeLayout actions={actions} card={counts.length > 0 && <RowHomeCounts counts={counts} />}>
      {hasEventToday && nextEvent}
      {!hasMeetingToday && tasks}
      {isFirstPullPending && shownMeetings.length === 0 ? (
        <StateNotDownloaded />
      ) : (
        <SectionsMeetings {...homeMeetings} />
      )}
      {hasMeetingToday && tasks}
      {!hasEventToday && nextEvent}
      <SectionUnread />
      <SectionSetup denId={ownDens[0]?.denId} />
      {hasEvents && <RowReachFamilies />}
    </HomeLayout>
  )
}
