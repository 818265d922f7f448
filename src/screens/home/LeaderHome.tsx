import HomeLayout from '../../components/home/HomeLayout'
import SectionNextMeeting from '../../components/home/SectionNextMeeting'

export default function LeaderHome(): React.ReactElement {
  return (
    <HomeLayout>
      <SectionNextMeeting />
    </HomeLayout>
  )
}
