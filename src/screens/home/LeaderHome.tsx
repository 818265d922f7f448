import SectionNextEvent from '../../components/calendar/SectionNextEvent'
import BannerImportReview from '../../components/calendarImport/BannerImportReview'
import HomeLayout from '../../components/home/HomeLayout'
import SectionNextMeeting from '../../components/home/SectionNextMeeting'
import ButtonSafety from '../../components/safety/ButtonSafety'

export default function LeaderHome(): React.ReactElement {
  return (
    <HomeLayout actions={<ButtonSafety />}>
      <SectionNextMeeting />
      <SectionNextEvent />
      <BannerImportReview />
    </HomeLayout>
  )
}
