import SectionNextEvent from '../../components/calendar/SectionNextEvent'
import BannerImportReview from '../../components/calendarImport/BannerImportReview'
import ButtonChat from '../../components/chat/ButtonChat'
import SectionUnread from '../../components/chat/SectionUnread'
import HomeLayout from '../../components/home/HomeLayout'
import RowHomeCounts from '../../components/home/RowHomeCounts'
import SectionNextMeeting from '../../components/home/SectionNextMeeting'
import SectionSetup from '../../components/home/SectionSetup'
import StateNotDownloaded from '../../components/home/StateNotDownloaded'
import { useHomeCounts } from '../../components/home/useHomeCounts'
import { useHomeMeeting } from '../../components/home/useHomeMeeting'
import ButtonNotifications from '../../components/notifications/ButtonNotifications'
import ButtonSafety from '../../components/safety/ButtonSafety'
import { useAppSelector } from '../../redux/hooks'
import { selectIsFirstPullPending, selectRecords } from '../../redux/planning/planningSelectors'

export default function LeaderHome(): React.ReactElement {
  const { isRunning, meeting } = useHomeMeeting()
  const counts = useHomeCounts(meeting?.id)
  const isFirstPullPending = useAppSelector(selectIsFirstPullPending)
  const hasEvents = useAppSelector((state) => selectRecords(state, 'event').length > 0)
  const actions = (
    <>
      <ButtonSafety />
      <ButtonNotifications />
      <ButtonChat />
    </>
  )
  return (
    <HomeLayout actions={actions} card={counts.length > 0 && <RowHomeCounts counts={counts} />}>
      {isFirstPullPending && !meeting ? (
        <StateNotDownloaded />
      ) : (
        <SectionNextMeeting isRunning={isRunning} meeting={meeting} />
      )}
      {hasEvents && <SectionNextEvent />}
      <BannerImportReview />
      <SectionUnread />
      <SectionSetup />
    </HomeLayout>
  )
}
