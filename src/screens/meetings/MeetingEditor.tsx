import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Printer from 'lucide-react-native/icons/printer'
import Share from 'lucide-react-native/icons/share'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import BannerStrayAwards from '../../components/awards/BannerStrayAwards'
import MeetingAwards from '../../components/awards/MeetingAwards'
import { useHasLargeText } from '../../components/hooks/useHasLargeText'
import { useIsNarrowScreen } from '../../components/hooks/useIsNarrowScreen'
import ButtonAction from '../../components/kit/ButtonAction'
import ButtonIcon from '../../components/kit/ButtonIcon'
import Chip from '../../components/kit/Chip'
import ChipRow from '../../components/kit/ChipRow'
import Column from '../../components/kit/Column'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ButtonStartLive from '../../components/live/ButtonStartLive'
import ButtonPublish from '../../components/meetings/ButtonPublish'
import HeroMeeting from '../../components/meetings/HeroMeeting'
import ListBlocks from '../../components/meetings/ListBlocks'
import MeetingChecklist from '../../components/meetings/MeetingChecklist'
import MeetingNotes from '../../components/meetings/MeetingNotes'
import ScreenMeetingMissing from '../../components/meetings/ScreenMeetingMissing'
import { useMeetingMenu } from '../../components/meetings/useMeetingMenu'
import ChipGetReady from '../../components/preparation/ChipGetReady'
import { useShareMeeting } from '../../components/sharing/useShareMeeting'
import BannerPlanShift from '../../components/yearPlan/BannerPlanShift'
import { joinDetails } from '../../domain/text'
import { selectMeetingAwards } from '../../redux/awards/awardSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectActiveRun } from '../../redux/live/liveSelectors'
import { selectCurrentMeetingId, selectMeeting } from '../../redux/meetings/meetingSelectors'

const TAB_CONTENT = {
  awards: MeetingAwards,
  blocks: ListBlocks,
  getReady: MeetingChecklist,
  notes: MeetingNotes,
}
type Tab = keyof typeof TAB_CONTENT

type Props = StaticScreenProps<{ meetingId: string; initialTab?: Tab }>

export default function MeetingEditor(props: Props): React.ReactElement {
  const { initialTab = 'blocks', meetingId: openedId } = props.route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showMenu = useMeetingMenu()
  const { showShareMenu } = useShareMeeting()
  // Publish can lead to creating a pack, which moves the open meeting into it.
  const meetingId = useAppSelector((state) => selectCurrentMeetingId(state, openedId))
  const meeting = useAppSelector((state) => selectMeeting(state, meetingId))
  const awardCount = useAppSelector((state) => selectMeetingAwards(state, meetingId).length)
  // Another leader can mark the meeting done while this phone's timer is running.
  const isRunning = useAppSelector((state) => selectActiveRun(state)?.meetingId === meetingId)
  const hasLargeText = useHasLargeText()
  const isNarrowScreen = useIsNarrowScreen()
  const [tab, setTab] = useState(initialTab)
  if (!meeting) {
    return <ScreenMeetingMissing />
  }
  const TabContent = TAB_CONTENT[tab]

  const renderHeader = (listTitle: React.ReactNode): React.ReactElement => (
    <Column gap={8} style={!listTitle && styles.spacing}>
      <HeroMeeting meeting={meeting} />
      {meeting.event && <BannerPlanShift event={meeting.event} />}
      {meeting.event && (
        <BannerStrayAwards
          event={meeting.event}
          onMoved={(targetId) => navigation.setParams({ meetingId: targetId })}
        />
      )}
      <View>
        <ChipRow
          flexWrap={hasLargeText}
          startsAtEnd={isNarrowScreen && (tab === 'awards' || tab === 'notes')}>
          <Chip
            isSelected={tab === 'blocks'}
            label={t('meetings.editor.blocks')}
            onPress={() => setTab('blocks')}
          />
          <ChipGetReady
            isSelected={tab === 'getReady'}
            meeting={meeting}
            onPress={() => setTab('getReady')}
          />
          <Chip
            isSelected={tab === 'awards'}
            label={joinDetails(t('awards.title'), awardCount > 0 && String(awardCount))}
            onPress={() => setTab('awards')}
          />
          <Chip
            isSelected={tab === 'notes'}
            label={t('common.notes')}
            onPress={() => setTab('notes')}
          />
        </ChipRow>
        {listTitle}
      </View>
    </Column>
  )

  return (
    <ScreenLayout
      actions={
        <>
          <ButtonIcon
            icon={Share}
            label={t('sharing.share')}
            onPress={() => showShareMenu(meeting)}
          />
          <ButtonIcon
            icon={Ellipsis}
            label={t('common.moreActions')}
            onPress={() => showMenu(meeting)}
          />
        </>
      }
      footer={
        <>
          {meeting.publishedAt ? (
            <ButtonAction
              flexGrow
              icon={Printer}
              isCompact
              label={t('printing.agenda.action')}
              onPress={() => navigation.navigate('AgendaPreview', { meetingId })}
              variant="tonal"
            />
          ) : (
            <ButtonPublish meeting={meeting} />
          )}
          {meeting.completedAt && !isRunning ? (
            <ButtonAction
              flexGrow
              icon={ChartNoAxesGantt}
              label={t('live.summary.title')}
              onPress={() => navigation.navigate('MeetingSummary', { meetingId })}
            />
          ) : (
            <ButtonStartLive meeting={meeting} />
          )}
        </>
      }
      hasHero>
      <TabContent meeting={meeting} renderHeader={renderHeader} />
    </ScreenLayout>
  )
}

const styles = StyleSheet.create({ spacing: { marginBottom: 4 } })
