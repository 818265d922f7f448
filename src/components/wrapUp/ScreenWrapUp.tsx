import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { useAppSelector } from '../../redux/hooks'
import { selectFinishedRun } from '../../redux/live/liveSelectors'
import { useAwardProgress } from '../awards/useAwardProgress'
import ButtonAction from '../kit/ButtonAction'
import Section from '../kit/Section'
import ScreenLayout from '../layout/ScreenLayout'
import ScreenScroll from '../layout/ScreenScroll'
import CardRateItems from '../library/CardRateItems'
import ButtonResumeRun from '../live/ButtonResumeRun'
import CardActualTimes from '../live/CardActualTimes'
import CardMeetingStats from '../live/CardMeetingStats'
import { formatPace } from '../live/runDisplay'
import { useShareMeeting } from '../sharing/useShareMeeting'
import ButtonAddVisitor from './ButtonAddVisitor'
import HeroWrapUp from './HeroWrapUp'
import SectionsWrapUp from './SectionsWrapUp'
import { useWrapUp } from './useWrapUp'

type Props = { meeting: ResolvedMeeting }

/** A meeting's summary: its wrap-up, then its times and ratings. */
export default function ScreenWrapUp(props: Props): React.ReactElement {
  const { meeting } = props
  const { t } = useTranslation()
  const form = useWrapUp(meeting)
  const run = useAppSelector((state) => selectFinishedRun(state, meeting.id))
  const awards = useAwardProgress(meeting.id)
  const { previewSummary } = useShareMeeting()
  return (
    <ScreenLayout
      actions={
        <>
          {run && <ButtonResumeRun run={run} />}
          <ButtonAddVisitor date={meeting.date} form={form} />
        </>
      }
      footer={
        <>
          <ButtonAction
            flexGrow
            icon={Share}
            label={t('sharing.summary.title')}
            onPress={() => previewSummary(meeting)}
            variant="tonal"
          />
          <ButtonAction flexGrow label={t('common.done')} onPress={form.submitForm} />
        </>
      }
      hasHero
      leading="close">
      <ScreenScroll contentContainerStyle={styles.content}>
        <HeroWrapUp form={form} meeting={meeting} run={run} />
        <SectionsWrapUp form={form} meeting={meeting} />
        <Section title={run ? formatPace(run) : t('live.summary.untimed')}>
          <CardMeetingStats awards={awards} meetingId={meeting.id} run={run} />
          {run && <CardActualTimes isEditable run={run} />}
          <CardRateItems meetingId={meeting.id} />
        </Section>
      </ScreenScroll>
    </ScreenLayout>
  )
}

const styles = StyleSheet.create({ content: { gap: 10 } })
