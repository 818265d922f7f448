import { sumBy } from '../../domain/collections'
import { MAX_MESSAGE_LENGTH } from '../../domain/limits'
import { joinDetails, joinLines, joinParagraphs } from '../../domain/text'
import { type ClockFormat, formatDate, formatStandaloneDate } from '../../domain/time/formatting'
import { i18n } from '../../global/translations/i18n'
import type { DraftSource, WeekSource } from '../../redux/drafts/draftSelectors'
import { formatEventName } from './eventValues'

// For the greeting, the closing and the sender's name.
const RESERVED_LENGTH = 300
const MAX_SECONDARY_LIST_LENGTH = 400

/** Lists the events, deadlines and open spots, shortened so that the draft fits in one post. */
export function formatWeekAgenda(
  { deadlines, sources }: WeekSource,
  clock: ClockFormat,
  languageCount: number,
): string {
  const maxSecondaryLength = MAX_SECONDARY_LIST_LENGTH / languageCount
  const deadlineLines = deadlines.map(({ date, source }) =>
    i18n.t('drafts.text.week.deadline', { date: formatDate(date), name: formatEventName(source) }),
  )
  const secondaryLists = joinParagraphs(
    fitList(i18n.t('drafts.text.week.deadlines'), deadlineLines, maxSecondaryLength),
    fitList(i18n.t('drafts.text.week.jobs'), sources.flatMap(formatOpenSpots), maxSecondaryLength),
  )
  const eventList = fitList(
    i18n.t('drafts.text.week.events'),
    sources.map((source) => formatEventLine(source, clock)),
    MAX_MESSAGE_LENGTH / languageCount - RESERVED_LENGTH - secondaryLists.length,
  )
  return joinParagraphs(eventList || i18n.t('drafts.text.week.noEvents'), secondaryLists)
}

function formatEventLine(source: DraftSource, clock: ClockFormat): string {
  const { isAllDay, isCanceled, lastDate, location, startDate, startTime } = source.entry
  const start = isAllDay
    ? formatStandaloneDate(startDate)
    : `${formatStandaloneDate(startDate)}, ${clock.formatTime(startTime)}`
  const date =
    lastDate === startDate
      ? start
      : i18n.t('drafts.text.dateRange', { endDate: formatDate(lastDate), startDate: start })
  const name = formatEventName(source)
  return isCanceled
    ? i18n.t('drafts.text.week.canceledEvent', { date, name })
    : joinDetails(i18n.t('drafts.text.week.event', { date, name }), location)
}

function formatOpenSpots(source: DraftSource): string[] {
  const count = sumBy(source.openJobs, ({ openCount }) => openCount)
  return count > 0
    ? [i18n.t('drafts.text.openSpots', { count, name: formatEventName(source) })]
    : []
}

/** Replaces the lines beyond `maxLength` with their count. Returns '' if `lines` is empty. */
function fitList(heading: string, lines: readonly string[], maxLength: number): string {
  const formatRest = (count: number): string =>
    count > 0 ? i18n.t('drafts.text.week.more', { count }) : ''
  let text = heading
  for (const [index, line] of lines.entries()) {
    const longerText = joinLines(text, `• ${line}`)
    if (joinLines(longerText, formatRest(lines.length - index - 1)).length > maxLength) {
      return joinLines(text, formatRest(lines.length - index))
    }
    text = longerText
  }
  return lines.length > 0 ? text : ''
}
