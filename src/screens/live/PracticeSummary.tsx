import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import Timer from 'lucide-react-native/icons/timer'
import { useTranslation } from 'react-i18next'

import BannerNotice from '../../components/kit/BannerNotice'
import ButtonAction from '../../components/kit/ButtonAction'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import CardActualTimes from '../../components/live/CardActualTimes'
import HeroSummary from '../../components/live/HeroSummary'
import ScreenMeetingMissing from '../../components/meetings/ScreenMeetingMissing'
import type { FinishedRun } from '../../domain/live/summary'
import { useAppSelector } from '../../redux/hooks'
import { selectMeeting } from '../../redux/meetings/meetingSelectors'

/** The run is a parameter because a finished practice is stored nowhere. */
type Props = StaticScreenProps<{ run: FinishedRun }>

export default function PracticeSummary(props: Props): React.ReactElement {
  const { run } = props.route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const meeting = useAppSelector((state) => selectMeeting(state, run.meetingId))
  if (!meeting) {
    return <ScreenMeetingMissing />
  }
  return (
    <ScreenLayout
      footer={<ButtonAction flexGrow label={t('common.done')} onPress={navigation.goBack} />}
      hasHero
      leading="close"
      title={t('live.practice.title')}>
      <ScreenScroll>
        <HeroSummary meeting={meeting} run={run} />
        <BannerNotice icon={Timer} message={t('live.practice.ended')} tone="primary" />
        <CardActualTimes run={run} />
      </ScreenScroll>
    </ScreenLayout>
  )
}
