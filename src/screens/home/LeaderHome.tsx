import SectionNextEvent from '../../components/calendar/SectionNextEvent'
import BannerImportReview from '../../components/calendarImport/BannerImportReview'
import ButtonChat from '../../components/chat/ButtonChat'
import SectionAdmissions from '../../components/chat/SectionAdmissions'
import SectionUnread from '../../components/chat/SectionUnread'
import HomeLayout from '../../components/home/HomeLayout'
import RowHomeCounts from '../../components/home/RowHomeCounts'
import SectionNextMeeting from '../../components/home/SectionNextMeeting'
import SectionOwnDen from '../../components/home/SectionOwnDen'
import SectionSetup from '../../components/home/SectionSetup'
import StateNotDownloaded from '../../components/home/StateNotDownloaded'
import { useHomeCounts } from '../../components/home/useHomeCounts'
import { useHomeMeetings } from '../../components/home/useHomeMeetings'
import SectionReachFamilies from '../../components/notices/SectionReachFamilies'
import SectionWhoKnows from '../../components/notices/SectionWhoKnows'
import ButtonNotifications from '../../components/notifications/ButtonNotifications'
import SectionNextYear from '../../components/packYear/SectionNextYear'
import ButtonSafety from '../../components/safety/ButtonSafety'
import { useAppSelector } from '../../redux/hooks'
import { selectIsFirstPullPending, selectRecords } from '../../redux/planning/planningSelectors'

export default function LeaderHome(): React.ReactElement {
  const { isRunning, meeting, ownDens } = useHomeMeetings()
  const counts = useHomeCounts(meeting?.id)
  const isFirstPullPending = useAppSelector(selectIsFirstPullPending)
  const hasEvents = useAppSelector((state) => selectRecords(state, 'event').length > 0)
  const shownEventIds = [meeting, ...ownDens.map((den) => den.meeting)].flatMap(
    (shown) => shown?.eventId ?? [],
  )
  const meetingSections = (
    <>
      {isRunning && <SectionNextMeeting isRunning meeting={meeting} />}
      {ownDens
        .filter((den) => !isRunning || den.meeting !== meeting)
        .map((den) => (
          <SectionOwnDen key={den.denId} {...den} />
        ))}
      {!isRunning && (meeting !== undefined || ownDens.length === 0) && (
        <SectionNextMeeting isRunning={false} meeting={meeting} />
      )}
    </>
  )
  const actions = (
    <>
      <ButtonSafety />
      <ButtonNotifications />
      <ButtonChat />
    </>
  )
  return (
    <HomeLayout actions={actions} card={counts.length > 0 && <RowHomeCounts counts={counts} />}>
      <SectionWhoKnows />
      {isFirstPullPending && !meeting ? <StateNotDownloaded /> : meetingSections}
      {hasEvents && (
        <SectionNextEvent
          denIds={ownDens.map(({ denId }) => denId)}
          shownEventIds={shownEventIds}
        />
      )}
      {hasEvents && <SectionReachFamilies />}
      <BannerImportReview />
      <SectionAdmissions />
      <SectionUnread />
      <SectionNextYear />
      <SectionSetup />
    </HomeLayout>
  )
}
