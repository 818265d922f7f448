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
import { selectActiveMembership } from '../../redux/packs/packSelectors'
import { selectIsFirstPullPending, selectRecords } from '../../redux/planning/planningSelectors'

export default function LeaderHome(): React.ReactElement {
  const { isRunning, meeting, ownDens } = useHomeMeetings()
  const shownMeetings = [meeting, ...ownDens.map((den) => den.meeting)].flatMap(
    (shown) => shown ?? [],
  )
  const counts = useHomeCounts(shownMeetings[0]?.id)
  const isFirstPullPending = useAppSelector(selectIsFirstPullPending)
  const hasEvents = useAppSelector((state) => selectRecords(state, 'event').length > 0)
  const role = useAppSelector((state) => selectActiveMembership(state)?.role)
  const plansForPack = ownDens.length === 0 || role === 'leader'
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
      <SectionAdmissions />
      <BannerImportReview />
      {hasEvents && (
        <SectionNextEvent
          denIds={ownDens.map(({ denId }) => denId)}
          shownMeetings={shownMeetings}
        />
      )}
      {hasEvents && <SectionReachFamilies />}
      <SectionUnread />
      {plansForPack && <SectionNextYear />}
      <SectionSetup />
    </HomeLayout>
  )
}
