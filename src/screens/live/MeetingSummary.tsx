import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'

import CardCarryOver from '../../components/awards/CardCarryOver'
import { useAwardProgress } from '../../components/awards/useAwardProgress'
import { useClockFormat } from '../../components/hooks/useClockFormat'
import AppText from '../../components/kit/AppText'
import ButtonAction from '../../components/kit/ButtonAction'
import CardStats from '../../components/kit/CardStats'
import ScreenHero from '../../components/layout/ScreenHero'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import CardRateItems from '../../components/library/CardRateItems'
import CardActualTimes from '../../components/live/CardActualTimes'
import ScreenMeetingMissing from '../../components/meetings/ScreenMeetingMissing'
import { useMeetingBlocks } from '../../components/meetings/useMeetingBlocks'
import { formatPace } from '../../components/sharing/summaryText'
import { useShareMeeting } from '../../components/sharing/useShareMeeting'
import { summarizeMeeting } from '../../domain/live/summary'
import { joinDetails } from '../../domain/text'
import { useAppSelector } from '../../redux/hooks'
import { selectMeeting } from '../../redux/meetings/meetingSelectors'
import { selectTimeZone } from '../../redux/packs/packSelectors'

type Props = StaticScreenProps<{ meetingId: string }>

export default function MeetingSummary(props: Props): React.ReactElement {
  const { meetingId } = props.route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatTimeRange } = useClockFormat()
  const meeting = useAppSelector((state) => selectMeeting(state, meetingId))
  const lastRun = useAppSelector((state) => state.live.run)
  const timeZone = useAppSelector(selectTimeZone)
  const blocks = useMeetingBlocks(meetingId)
  const { givenCount, totalCount } = useAwardProgress(meetingId)
  const { previewSummary } = useShareMeeting()
  if (!meeting) {
    return <ScreenMeetingMissing />
  }
  const summary = summarizeMeeting({ blocks, lastRun, meeting, timeZone })
  const headline = summary.isTimed ? formatPace(summary) : t('live.summary.untimed')
  const stats = [
    {
      label: t('live.summary.planned', { count: summary.plannedMinutes }),
      value: t('common.minutes', { count: summary.actualMinutes }),
    },
    {
      label: t('live.summary.blocksRun'),
      value: t('common.countOf', { value: summary.runBlocks.length, total: blocks.length }),
    },
  ]
  if (totalCount > 0) {
    stats.push({
      label: t('live.summary.awardsGiven'),
      value: t('common.countOf', { value: givenCount, total: totalCount }),
    })
  }
  return (
    <ScreenLayout
      footer={
        <>
          <ButtonAction
            flexGrow
            icon={Share}
            label={t('sharing.summary.title')}
            onPress={() => previewSummary(meeting)}
            variant="tonal"
          />
          <ButtonAction flexGrow label={t('common.done')} onPress={navigation.goBack} />
        </>
      }
      hasHero
      leading="close"
      title={t('live.summary.title')}>
      <ScreenScroll>
        <ScreenHero card={<CardStats stats={stats} />}>
          <AppText align="center" color="onHeader" role="heading" variant="display">
            {headline}
          </AppText>
          <AppText align="center" color="onHeaderMuted" variant="detail">
            {joinDetails(meeting.title, formatTimeRange(summary.startTime, summary.endTime))}
          </AppText>
        </ScreenHero>
        {summary.isTimed && <CardActualTimes blocks={summary.blocks} />}
        <CardCarryOver meeting={meeting} />
        <CardRateItems meetingId={meetingId} />
      </ScreenScroll>
    </ScreenLayout>
  )
}
