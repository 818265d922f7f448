import Tent from 'lucide-react-native/icons/tent'
import { useTranslation } from 'react-i18next'

import { selectFeed } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import SectionAnnouncements from '../chat/SectionAnnouncements'
import SectionDueItems from '../checklists/SectionDueItems'
import HomeLayout from '../home/HomeLayout'
import StateNotDownloaded from '../home/StateNotDownloaded'
import Section from '../kit/Section'
import StateMessage from '../kit/StateMessage'
import CardAgendaEntry from './CardAgendaEntry'
import CardPublishedMeeting from './CardPublishedMeeting'
import SectionAgenda from './SectionAgenda'
import SectionsSignups from './SectionsSignups'
import { useFamilyAgenda } from './useFamilyAgenda'

// Only two events precede the sign-ups and announcements, so that those start on the first screen.
const LEADING_EVENT_COUNT = 2
const EVENT_CARD_COUNT = 5
const MAX_LATER_PLAN_COUNT = 3

type Props = Pick<React.ComponentProps<typeof HomeLayout>, 'actions' | 'isBelowScreenBar'>

/** Parent home. It reads only the feed, so a leader's preview shows what parents receive. */
export default function FamilyHome(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const hasFeed = useAppSelector((state) => selectFeed(state) !== undefined)
  const agenda = useFamilyAgenda()
  const [nextItem] = agenda
  const laterPlans = agenda.slice(EVENT_CARD_COUNT).flatMap(({ plans }) => plans)

  return (
    <HomeLayout {...props} card={nextItem && <CardAgendaEntry {...nextItem} isRaised />}>
      {!hasFeed && <StateNotDownloaded />}
      {hasFeed && !nextItem && (
        <StateMessage
          icon={Tent}
          message={t('family.empty.message')}
          title={t('family.empty.title')}
        />
      )}
      <SectionAgenda items={agenda.slice(1, LEADING_EVENT_COUNT)} />
      <SectionDueItems />
      <SectionsSignups agenda={agenda} />
      <SectionAnnouncements />
      <SectionAgenda
        items={agenda.slice(LEADING_EVENT_COUNT, EVENT_CARD_COUNT)}
        title={t('family.furtherAhead')}
      />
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
