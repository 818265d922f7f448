import type { NoMeetingDate } from '../../generated/api'
import { createEventDraft, DEFAULT_START_TIME } from '../calendar/eventDraft'
import { createEventRecord } from '../calendar/eventEdits'
import { findNoMeetingDate } from '../calendar/noMeetingDates'
import { findOrdinalDate } from '../calendar/seriesPattern'
import { sortBy } from '../collections'
import { getProgramYearStart } from '../dens/programYear'
import { buildCreate, type Change } from '../records/changes'
import { deriveId } from '../records/deriveId'
import { listRecords } from '../records/tables'
import {
  addDays,
  addMonths,
  getMonthStart,
  type LocalDate,
  shiftLocalDateTime,
  WEEK_DAYS,
} from '../time/localTime'
import {
  type EventProposal,
  hasSameTitle,
  isOpenProposal,
  isSimilarEvent,
  type ProposalContext,
} from './proposals'
import {
  type MonthlySlot,
  STARTER_EVENTS,
  type StarterEvent,
  type StarterKey,
} from './starterEvents'
import { isPackEvent, listYearEvents } from './yearMonths'

const YEAR_MONTHS = 12
const WEEK_OFFSETS_BY_DISTANCE = [0, -1, 1, -2, 2, -3, 3]

/** When and where pack nights are. */
export type StarterSettings = MonthlySlot & { location: string }

export const DEFAULT_STARTER_SETTINGS: StarterSettings = {
  location: '',
  ordinal: 'third',
  startTime: DEFAULT_START_TIME,
  weekday: 2,
}

/** Proposes the customary events for the rest of `context.year`, in order of date. */
export function proposeStarterEvents(
  settings: StarterSettings,
  context: ProposalContext,
  getTitle: (key: StarterKey) => string,
): EventProposal[] {
  const { directory, entries, tables, year } = context
  const { packId, yearStartMonth } = directory
  const packEvents = listYearEvents(entries, year, yearStartMonth).filter(isPackEvent)

  function proposeEvent(key: StarterKey): EventProposal {
    const { isOffsite, minutes, month, slot, type }: StarterEvent = STARTER_EVENTS[key]
    const { ordinal, startTime, weekday } = slot ?? settings
    const monthIndex = (month - yearStartMonth + YEAR_MONTHS) % YEAR_MONTHS
    const monthStart = addMonths(getProgramYearStart(year, yearStartMonth), monthIndex)
    const startDate = avoidNoMeetingDates(
      findOrdinalDate(monthStart, ordinal, weekday),
      listRecords(tables, 'noMeetingDate'),
    )
    const end = shiftLocalDateTime({ date: startDate, time: startTime }, minutes)
    const draft = {
      ...createEventDraft(startDate),
      type,
      title: getTitle(key),
      times: { isAllDay: false, startDate, startTime, endDate: end.date, endTime: end.time },
      location: isOffsite ? '' : settings.location.trim(),
    }
    const hasSimilarEvent = packEvents.some(
      (entry) => hasSameTitle(entry, draft) || isSimilarEvent(entry, draft),
    )
    return {
      id: deriveId(packId, 'starterEvent', year, key),
      seriesId: slot ? null : deriveId(packId, 'starterSeries', year),
      seriesFrequency: slot ? 'unspecified' : 'monthly',
      draft,
      duplicateRisk: hasSimilarEvent ? 'similarEvent' : undefined,
    }
  }

  const proposals = (Object.keys(STARTER_EVENTS) as StarterKey[])
    .map(proposeEvent)
    .filter((proposal) => isOpenProposal(proposal, context))
  return sortBy(proposals, ({ draft }) => draft.times.startDate)
}

export function buildStarterEvents(
  proposals: readonly EventProposal[],
  timeZone: string,
): Change[] {
  return proposals.map(({ draft, id, seriesFrequency, seriesId }) =>
    buildCreate('event', { ...createEventRecord(draft, timeZone), id, seriesFrequency, seriesId }),
  )
}

/** Returns the nearest free date with the same month and weekday, or else `date`. */
function avoidNoMeetingDates(date: LocalDate, noMeetingDates: readonly NoMeetingDate[]): LocalDate {
  const freeDate = WEEK_OFFSETS_BY_DISTANCE.map((weeks) => addDays(date, weeks * WEEK_DAYS))
    .filter((candidate) => getMonthStart(candidate) === getMonthStart(date))
    .find((candidate) => !findNoMeetingDate(noMeetingDates, candidate))
  return freeDate ?? date
}
