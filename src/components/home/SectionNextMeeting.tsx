import { useNavigation } from '@react-navigation/native'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import { useTranslation } from 'react-i18next'

import { useAppSelector } from '../../redux/hooks'
import { selectActiveRun } from '../../redux/live/liveSelectors'
import { selectNextMeeting } from '../../redux/meetings/meetingSelectors'
import { selectRecord } from '../../redux/planning/planningSelectors'
import { useToday } from '../hooks/useToday'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import Card from '../kit/Card'
import Row from '../kit/Row'
import Section from '../kit/Section'
import TextPair from '../kit/TextPair'
import TileIcon from '../kit/TileIcon'
import CardNextMeeting from '../meetings/CardNextMeeting'

export default function SectionNextMeeting(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const runningMeeting = useAppSelector((state) =>
    selectRecord(state, 'meeting', selectActiveRun(state)?.meetingId),
  )
  const nextMeeting = useAppSelector((state) => selectNextMeeting(state, today))
  const meeting = runningMeeting ?? nextMeeting
  return (
    <Section
      action={
        <ButtonLink
          label={t('home.allMeetings')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Meetings' })}
        />
      }
      title={t(runningMeeting ? 'home.liveNow' : 'home.nextMeeting')}>
      {meeting ? (
        <CardNextMeeting meeting={meeting} />
      ) : (
        <Card>
          <Row gap={12}>
            <TileIcon icon={ClipboardList} size={46} />
            <TextPair detail={t('home.noMeeting.detail')} title={t('home.noMeeting.title')} />
          </Row>
          <ButtonAction
            isCompact
            label={t('home.noMeeting.action')}
            onPress={() => navigation.navigate('TemplatePicker')}
            variant="accent"
          />
        </Card>
      )}
    </Section>
  )
}
