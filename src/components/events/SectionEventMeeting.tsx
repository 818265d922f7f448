import { useNavigation } from '@react-navigation/native'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import { useTranslation } from 'react-i18next'

import { isMeetingType } from '../../domain/calendar/calendarEntries'
import type { ResolvedEvent } from '../../domain/calendar/planTimes'
import { useShallowSelector } from '../../redux/hooks'
import { selectEventMeetings } from '../../redux/meetings/meetingSelectors'
import BannerStrayAwards from '../awards/BannerStrayAwards'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import CardPrompt from '../kit/CardPrompt'
import Section from '../kit/Section'
import CardMeeting from '../meetings/CardMeeting'

type Props = { event: ResolvedEvent }

export default function SectionEventMeeting(props: Props): React.ReactElement | null {
  const { canceledAt, id: eventId, type } = props.event
  const { t } = useTranslation()
  const navigation = useNavigation()
  const meetings = useShallowSelector((state) => selectEventMeetings(state, eventId))
  if (meetings.length === 0 && (canceledAt || !isMeetingType(type))) {
    return null
  }
  const addPlan = () => navigation.navigate('MeetingCreate', { eventId })
  return (
    <Section
      action={
        meetings.length > 0 &&
        !canceledAt && <ButtonLink label={t('calendar.plan.add')} onPress={addPlan} />
      }
      title={t('calendar.plan.title', { count: meetings.length || 1 })}>
      <BannerStrayAwards event={props.event.record} />
      {meetings.map((meeting) => (
        <CardMeeting key={meeting.id} meeting={meeting} />
      ))}
      {meetings.length === 0 && (
        <CardPrompt
          icon={ClipboardList}
          message={t('calendar.plan.emptyMessage')}
          title={t('calendar.plan.emptyTitle')}>
          <ButtonAction
            flexGrow
            isCompact
            label={t('calendar.plan.create')}
            onPress={addPlan}
            variant="tonal"
          />
        </CardPrompt>
      )}
    </Section>
  )
}
