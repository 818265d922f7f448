import SectionNextEvent from '../../components/calendar/SectionNextEvent'
import BannerImportReview from '../../components/calendarImport/BannerImportReview'
import ButtonChat from '../../components/chat/ButtonChat'
import SectionUnread from '../../components/chat/SectionUnread'
import HomeLayout from '../../components/home/HomeLayout'
import RowHomeCounts from '../../components/home/RowHomeCounts'
import SectionNextMeeting from '../../components/home/SectionNextMeeting'
import SectionSetup from '../../components/home/SectionSetup'
import { useHomeMeeting } from '../../components/home/useHomeMeeting'
import ButtonNotifications from '../../components/notifications/ButtonNotifications'
import ButtonSafety from '../../components/safety/ButtonSafety'
import { useAppSelector } from '../../redux/hooks'
import { selectActivePackId } from '../../redux/packs/packSelectors'
import { selectRecords } from '../../redux/planning/planningSelectors'

export default function LeaderHome(): React.ReactElement {
  const { isRunning, meeting } = useHomeMeeting()
  const hasPack = useAppSelector((state) => selectActivePackId(state) !== null)
  const hasEvents = useAppSelector((state) => selectRecords(state, 'event').length > 0)
  const actions = (
    <>
      <ButtonSafety />
      <ButtonNotifications />
      <ButtonChat />
    </>
  )
  return (
    <HomeLayout
      actions={actions}
      card={(hasPack || meeting) && <RowHomeCounts hasPack={hasPack} meetingId={meeting?.id} />}>
      <SectionNextMeeting isRunning={isRunning} meeting={meeting} />
      {hasEvents && <SectionNextEvent />}
      <BannerImportReview />
      <SectionUnread />
      <SectionSetup />
    </HomeLayout>
  )
}
