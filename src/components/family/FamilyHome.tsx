import Tent from 'lucide-react-native/icons/tent'
import { useTranslation } from 'react-i18next'

import { selectConversations } from '../../redux/chat/chatSelectors'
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

// Later events fill Home up to this number of cards.
const EVENT_CARD_COUNT = 5

type Props = Pick<React.ComponentProps<typeof HomeLayout>, 'actions' | 'isBelowScreenBar'>

/** Parent home. It reads only the feed, so a leader's preview shows what parents receive. */
export default function FamilyHome(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const hasFeed = useAppSelector((state) => selectFeed(state) !== undefined)
  const { currentItems, laterItems } = useFamilyAgenda()
  const [nextItem, ...otherCurrentItems] = currentItems
  const shownLaterItems = laterItems.slice(0, Math.max(EVENT_CARD_COUNT - currentItems.length, 0))
  const isPlanShown = [...currentItems, ...shownLaterItems].some(({ plans }) => plans.length > 0)
  const [laterPlan] = isPlanShown ? [] : laterItems.flatMap(({ plans }) => plans)
  const announcements = useAppSelector((state) =>
    selectConversations(state).find(({ channel }) => channel.kind === 'announcements'),
  )
  const hasUnreadAnnouncement = (announcements?.unreadCount ?? 0) > 0
  const announcementSection = announcements?.lastMessage && (
    <SectionAnnouncements conversation={announcements} />
  )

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
      <SectionAgenda items={otherCurrentItems} />
      {hasUnreadAnnouncement && announcementSection}
      <SectionDueItems />
      <SectionsSignups />
      {!hasUnreadAnnouncement && announcementSection}
      <SectionAgenda items={shownLaterItems} title={t('family.alsoComingUp')} />
      {laterPlan && (
        <Section title={t('family.nextPlan')}>
          <CardPublishedMeeting meeting={laterPlan} />
        </Section>
      )}
    </HomeLayout>
  )
}
