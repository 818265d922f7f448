import Tent from 'lucide-react-native/icons/tent'
import { useTranslation } from 'react-i18next'

import CardPublishedMeeting from '../../components/family/CardPublishedMeeting'
import HomeLayout from '../../components/home/HomeLayout'
import { useToday } from '../../components/hooks/useToday'
import Section from '../../components/kit/Section'
import StateLoading from '../../components/kit/StateLoading'
import StateMessage from '../../components/kit/StateMessage'
import { selectFeed } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'

export default function ParentHome(): React.ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const feed = useAppSelector(selectFeed)
  const meetings = feed?.meetings.filter(({ date }) => date >= today) ?? []
  return (
    <HomeLayout>
      {!feed && <StateLoading />}
      {feed && meetings.length === 0 && (
        <StateMessage
          icon={Tent}
          message={t('family.empty.message')}
          title={t('family.empty.title')}
        />
      )}
      {meetings.length > 0 && (
        <Section title={t('family.plans')}>
          {meetings.map((meeting) => (
            <CardPublishedMeeting key={meeting.id} meeting={meeting} />
          ))}
        </Section>
      )}
    </HomeLayout>
  )
}
