import { useNavigation } from '@react-navigation/native'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import BannerStrayAwards from '../awards/BannerStrayAwards'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import CardPrompt from '../kit/CardPrompt'
import Section from '../kit/Section'
import CardNextMeeting from './CardNextMeeting'
import CardUnplannedMeeting from './CardUnplannedMeeting'

type Props = {
  isRunning: boolean
  meeting: ResolvedMeeting | undefined
  unplannedEntry: CalendarEntry | undefined
}

export default function SectionNextMeeting(props: Props): React.ReactElement {
  const { isRunning, meeting, unplannedEntry } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Section
      action={
        <ButtonLink
          label={t('home.allMeetings')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Meetings' })}
        />
      }
      title={t(isRunning ? 'home.liveNow' : 'home.nextMeeting')}>
      {meeting?.event && <BannerStrayAwards event={meeting.event} />}
      {meeting && <CardNextMeeting meeting={meeting} />}
      {unplannedEntry && <CardUnplannedMeeting entry={unplannedEntry} />}
      {!meeting && !unplannedEntry && (
        <CardPrompt
          icon={ClipboardList}
          message={t('home.noMeeting.detail')}
          title={t('home.noMeeting.title')}>
          <ButtonAction
            flexGrow
            isCompact
            label={t('home.noMeeting.planYear')}
            onPress={() => navigation.navigate('YearPlanner')}
            variant="accent"
          />
          <ButtonAction
            flexGrow
            isCompact
            label={t('home.noMeeting.action')}
            onPress={() => navigation.navigate('MeetingCreate')}
            variant="tonal"
          />
        </CardPrompt>
      )}
    </Section>
  )
}
