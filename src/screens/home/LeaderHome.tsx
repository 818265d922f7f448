import SectionNextEvent from '../../components/calendar/SectionNextEvent'
import BannerImportReview from '../../components/calendarImport/BannerImportReview'
import HomeLayout from '../../components/home/HomeLayout'
import SectionNextMeeting from '../../components/home/SectionNextMeeting'

export default function LeaderHome(): React.ReactElement {
  return (
    <HomeLayout>
      <SectionNextMeeting />
      <SectionNextEvent />
      <BannerImportReview />
    </HomeLayout>
  )
}
