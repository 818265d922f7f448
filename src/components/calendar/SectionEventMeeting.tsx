import { useNavigation } from '@react-navigation/native'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import { useTranslation } from 'react-i18next'

import { sortMeetings } from '../../domain/meetings/meeting'
import type { Event } from '../../generated/api'
import { useShallowSelector } from '../../redux/hooks'
import { selectRecordsBy } from '../../redux/planning/planningSelectors'
import ButtonAction from '../kit/ButtonAction'
import CardPrompt from '../kit/CardPrompt'
import Section from '../kit/Section'
import CardMeeting from '../meetings/CardMeeting'

type Props = { event: Event }

export default function SectionEventMeeting(props: Props): React.ReactElement | null {
  const { canceledAt, id: eventId } = props.event
  const { t } = useTranslation()
  const navigation = useNavigation()
  const meetings = useShallowSelector((state) =>
    sortMeetings(selectRecordsBy(state, 'meeting', 'eventId', eventId)),
  )
  if (canceledAt && meetings.length === 0) {
    return null
  }
  return (
    <Section title={t('calendar.plan.title')}>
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
            onPress={() => navigation.navigate('TemplatePicker', { eventId })}
            variant="tonal"
          />
        </CardPrompt>
      )}
    </Section>
  )
}
