import { calculateTotalMinutes } from '../../domain/meetings/schedule'
import { joinDetails } from '../../domain/text'
import { i18n } from '../../global/translations/i18n'
import { formatDuration } from '../kit/formatDuration'

/** "60 min · 6 blocks" */
export function formatPlanSize(blocks: readonly { minutes: number }[]): string {
  return joinDetails(
    formatDuration(calculateTotalMinutes(blocks)),
    i18n.t('meetings.blockCount', { count: blocks.length }),
  )
}
