import { useTranslation } from 'react-i18next'

import { didBlockRun, type FinishedRun, summarizeRun } from '../../domain/live/summary'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { calculateTotalMinutes } from '../../domain/meetings/schedule'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import type { AwardProgress } from '../../redux/awards/awardSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useClockFormat } from '../hooks/useClockFormat'
import AppText from '../kit/AppText'
import CardStats, { type Stat } from '../kit/CardStats'
import ScreenHero from '../layout/ScreenHero'
import { useMeetingBlocks } from '../meetings/useMeetingBlocks'
import { formatPace, formatRunTimes } from './runDisplay'

type Props = { awards?: AwardProgress; meeting: ResolvedMeeting; run: FinishedRun | undefined }

/** Without a run, it shows the plan's figures and no actual times. */
export default function HeroSummary(props: Props): React.ReactElement {
  const { awards, meeting, run } = props
  const { t } = useTranslation()
  const clock = useClockFormat()
  const timeZone = useAppSelector(selectTimeZone)
  const blocks = useMeetingBlocks(meeting.id)
  const stats = run ? listRunStats(run) : listPlanStats()
  if (awards?.totalCount) {
    stats.push({
      label: t('live.summary.awardsGiven'),
      value: t('common.countOf', { value: awards.givenCount, total: awards.totalCount }),
    })
  }

  function listRunStats(finishedRun: FinishedRun): Stat[] {
    const { actualMinutes, plannedMinutes } = summarizeRun(finishedRun)
    return [
      {
        label: t('live.summary.planned', { count: plannedMinutes }),
        value: t('common.minutes', { count: actualMinutes }),
      },
      {
        label: t('live.summary.blocksRun'),
        value: t('common.countOf', {
          value: finishedRun.blocks.filter(didBlockRun).length,
          total: finishedRun.blocks.length,
        }),
      },
    ]
  }

  function listPlanStats(): Stat[] {
    return [
      {
        label: t('live.summary.plannedLength'),
        value: t('common.minutes', { count: calculateTotalMinutes(blocks) }),
      },
      { label: t('meetings.editor.blocks'), value: String(blocks.length) },
    ]
  }

  return (
    <ScreenHero card={<CardStats stats={stats} />}>
      <AppText align="center" color="onHeader" role="heading" variant="display">
        {run ? formatPace(run) : t('live.summary.untimed')}
      </AppText>
      <AppText align="center" color="onHeaderMuted" variant="detail">
        {joinDetails(
          meeting.title,
          run ? formatRunTimes(run, clock, timeZone) : formatDate(meeting.date),
        )}
      </AppText>
    </ScreenHero>
  )
}
