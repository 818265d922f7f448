import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'

import CardCarryOver from '../../components/awards/CardCarryOver'
import { useAwardProgress } from '../../components/awards/useAwardProgress'
import ButtonAction from '../../components/kit/ButtonAction'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import CardRateItems from '../../components/library/CardRateItems'
import ButtonResumeRun from '../../components/live/ButtonResumeRun'
import CardActualTimes from '../../components/live/CardActualTimes'
import HeroSummary from '../../components/live/HeroSummary'
import ScreenMeetingMissing from '../../components/meetings/ScreenMeetingMissing'
import { useShareMeeting } from '../../components/sharing/useShareMeeting'
import { useAppSelector } from '../../redux/hooks'
import { selectFinishedRun } from '../../redux/live/liveSelectors'
import { selectMeeting } from '../../redux/meetings/meetingSelectors'

type Props = StaticScreenProps<{ meetingId: string }>

export default function MeetingSummary(props: Props): React.ReactElement {
  const { meetingId } = props.route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const meeting = useAppSelector((state) => selectMeeting(state, meetingId))
  const run = useAppSelector((state) => selectFinishedRun(state, meetingId))
  const awards = useAwardProgress(meetingId)
  const { previewSummary } = useShareMeeting()
  if (!meeting) {
    return <ScreenMeetingMissing />
  }
  return (
    <ScreenLayout
      actions={run && <ButtonResumeRun run={run} />}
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
        <HeroSummary awards={awards} meeting={meeting} run={run} />
        {run && <CardActualTimes isEditable run={run} />}
        <CardCarryOver meeting={meeting} />
        <CardRateItems meetingId={meetingId} />
      </ScreenScroll>
    </ScreenLayout>
  )
}
