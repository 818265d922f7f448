import { useTranslation } from 'react-i18next'

import { didBlockRun, type FinishedRun, summarizeRun } from '../../domain/live/summary'
import { calculateTotalMinutes } from '../../domain/meetings/schedule'
import type { AwardProgress } from '../../redux/awards/awardSelectors'
import CardStats, { type Stat } from '../kit/CardStats'
import { formatDuration } from '../kit/formatDuration'
import { useMeetingBlocks } from '../meetings/useMeetingBlocks'

type Props = { awards?: AwardProgress; meetingId: string; run: FinishedRun | undefined }

/** Without a run, it shows the plan's figures. */
export default function CardMeetingStats(props: Props): React.ReactElement {
  const { awards, meetingId, run } = props
  const { t } = useTranslation()
  const blocks = useMeetingBlocks(meetingId)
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
        label: t('live.summary.planned', { duration: formatDuration(plannedMinutes) }),
        value: formatDuration(actualMinutes),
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
        value: formatDuration(calculateTotalMinutes(blocks)),
      },
      { label: t('meetings.editor.blocks'), value: String(blocks.length) },
    ]
  }

  return <CardStats stats={stats} />
}
