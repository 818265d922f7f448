import Tent from 'lucide-react-native/icons/tent'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'

import { selectFeed } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import SectionAnnouncements from '../chat/SectionAnnouncements'
import HomeLayout from '../home/HomeLayout'
import Section from '../kit/Section'
import StateLoading from '../kit/StateLoading'
import StateMessage from '../kit/StateMessage'
import CardAgendaEntry from './CardAgendaEntry'
import CardPublishedMeeting from './CardPublishedMeeting'
import SectionAgenda from './SectionAgenda'
import SectionsSignups from './SectionsSignups'
import { useFamilyAgenda } from './useFamilyAgenda'

const EVENT_CARD_COUNT = 4
const MAX_LATER_PLAN_COUNT = 3

type Props = Pick<React.ComponentProps<typeof HomeLayout>, 'actions' | 'isBelowScreenBar'>

/** Parent home. It reads only the feed, so a leader's preview shows what parents receive. */
export default function FamilyHome(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const hasFeed = useAppSelector((state) => selectFeed(state) !== undefined)
  const isOffline = useAppSelector(selectIsOffline)
  const agenda = useFamilyAgenda()
  const [nextItem] = agenda
  const laterPlans = agenda.slice(EVENT_CARD_COUNT).flatMap(({ plan }) => plan ?? [])

  return (
    <HomeLayout {...props} card={nextItem && <CardAgendaEntry {...nextItem} isRaised />}>
      {!hasFeed && !isOffline && <StateLoading />}
      {!hasFeed && isOffline && (
        <StateMessage
          icon={WifiOff}
          message={t('calendar.empty.offlineMessage')}
          title={t('calendar.empty.offlineTitle')}
        />
      )}
      {hasFeed && !nextItem && (
        <StateMessage
          icon={Tent}
          message={t('family.empty.message')}
          title={t('family.empty.title')}
        />
      )}
      <SectionAgenda items={agenda.slice(1, EVENT_CARD_COUNT)} />
      <SectionsSignups agenda={agenda} />
      <SectionAnnouncements />
      {laterPlans.length > 0 && (
        <Section title={t('family.plans')}>
          {laterPlans.slice(0, MAX_LATER_PLAN_COUNT).map((plan) => (
            <CardPublishedMeeting key={plan.id} meeting={plan} />
          ))}
        </Section>
      )}
    </HomeLayout>
  )
}
