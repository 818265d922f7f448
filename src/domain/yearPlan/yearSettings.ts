import { listPlans } from '../adventures/adventurePlans'
import { type Adventure, findAdventure } from '../adventures/adventures'
import type { CalendarEntry } from '../calendar/calendarEntries'
import { DEFAULT_START_TIME } from '../calendar/eventDraft'
import { listLocations } from '../calendar/locations'
import type { MeetingPattern } from '../calendar/meetingPattern'
import { findMostFrequent, sortBy } from '../collections'
import { RANK_ELECTIVE_COUNT } from '../progress/advancements'
import { addDays, type ClockTime, type LocalDate } from '../time/localTime'
import { listPartAdventures } from './adventureParts'
import { inferDenPattern, MIN_PATTERN_DATE_COUNT } from './denPattern'
import { listSlots } from './slots'
import { findDerby, type YearContext } from './yearContext'

export type YearSettings = {
  /** True meets on a date that would be skipped, and false skips one. */
  dateOverrides: Partial<Record<LocalDate, boolean>>
  electiveIds: string[]
  finishDate: LocalDate
  /** Adventures that the den finished without a record of it. */
  finishedAdventureIds: string[]
  location: string
  pattern: MeetingPattern
  /** The leader's own order of plan ids. It applies while it lists every plan of a meeting night. */
  planOrder: string[]
  startDate: LocalDate
  startTime: ClockTime
}

export type SettingsErrors = {
  finishDate?: 'finishAfterYear' | 'finishBeforeStart'
  pattern?: 'noOrdinals'
  startDate?: 'startInPast'
}

/** Gives each setting that the leader has not chosen a default that suits the den's calendar. */
export function resolveSettings(
  context: YearContext,
  choices: Partial<YearSettings>,
  today: LocalDate,
): YearSettings {
  const denMeetings = listTypicalMeetings(context, today)
  const startDate = choices.startDate ?? getDefaultStartDate(context, today)
  const settings = {
    dateOverrides: {},
    finishDate: getDefaultFinishDate(context, startDate),
    finishedAdventureIds: [],
    location: listLocations(denMeetings)[0] ?? '',
    pattern: inferDenPattern(denMeetings.map((entry) => entry.startDate)),
    planOrder: [],
    startTime:
      findMostFrequent(denMeetings.map(({ startTime }) => startTime)) ?? DEFAULT_START_TIME,
    ...choices,
    startDate,
  }
  return {
    ...settings,
    electiveIds: choices.electiveIds ?? suggestElectiveIds(context, settings, today),
  }
}

/** Keeps the choices that apply to any den and any year. */
export function pickRoutine({
  location,
  pattern,
  startTime,
}: Partial<YearSettings>): Partial<YearSettings> {
  return {
    ...(location && { location }),
    ...(pattern && { pattern }),
    ...(startTime && { startTime }),
  }
}

export function findSettingsErrors(
  { lastDate }: YearContext,
  { finishDate, pattern, startDate }: YearSettings,
  today: LocalDate,
): SettingsErrors {
  return {
    ...(pattern.frequency === 'monthly' &&
      pattern.ordinals.length === 0 && { pattern: 'noOrdinals' }),
    ...(startDate < today && { startDate: 'startInPast' }),
    ...(finishDate < startDate && { finishDate: 'finishBeforeStart' }),
    ...(finishDate > lastDate && { finishDate: 'finishAfterYear' }),
  }
}

/** Returns the electives that have a built-in plan which the den still needs. */
export function listElectiveChoices(
  { openParts }: YearContext,
  finishedAdventureIds: readonly string[],
): Adventure[] {
  return listPartAdventures(openParts).filter(
    ({ id, isRequired }) => !isRequired && !finishedAdventureIds.includes(id),
  )
}

/** Counts the electives that are finished, planned or chosen. */
export function countElectives(
  { coveredElectiveIds }: YearContext,
  { electiveIds, finishedAdventureIds }: Pick<YearSettings, 'electiveIds' | 'finishedAdventureIds'>,
): number {
  const finishedIds = finishedAdventureIds.filter((id) => !findAdventure(id)?.isRequired)
  return new Set([...coveredElectiveIds, ...finishedIds, ...electiveIds]).size
}

/** The den's coming meetings if they form a pattern, since its night may have changed, or else all. */
function listTypicalMeetings({ denId, entries }: YearContext, today: LocalDate): CalendarEntry[] {
  const meetings = entries.filter(
    ({ denIds, isAllDay, type }) => type === 'den_meeting' && !isAllDay && denIds.includes(denId),
  )
  const upcomingMeetings = meetings.filter(({ startDate }) => startDate >= today)
  return upcomingMeetings.length >= MIN_PATTERN_DATE_COUNT ? upcomingMeetings : meetings
}

/** September 1, or an August date that the den already has, but not before tomorrow. */
function getDefaultStartDate({ unplannedEntries, year }: YearContext, today: LocalDate): LocalDate {
  const tomorrow = addDays(today, 1)
  const usualDate = tomorrow > `${year}-09-01` ? tomorrow : `${year}-09-01`
  const earlierEntry = unplannedEntries.find(
    ({ startDate }) => startDate >= today && startDate >= `${year}-08-01` && startDate < usualDate,
  )
  return earlierEntry?.startDate ?? usualDate
}

/** Arrow of Light crosses over to a troop in late winter. */
function getDefaultFinishDate(
  { lastDate, rank, year }: YearContext,
  startDate: LocalDate,
): LocalDate {
  const februaryEnd = addDays(`${year + 1}-03-01`, -1)
  const dates = [...(rank === 'arrow_of_light' ? [februaryEnd] : []), `${year + 1}-05-31`]
  return dates.find((date) => date >= startDate) ?? lastDate
}

/** Prefers what the den began, then the derby's elective if there is time to build cars, then short ones. */
function suggestElectiveIds(
  context: YearContext,
  settings: Omit<YearSettings, 'electiveIds'>,
  today: LocalDate,
): string[] {
  const derby = findDerby(context, settings)
  const meetsBeforeDerby =
    derby !== undefined &&
    listSlots(context, { ...settings, electiveIds: [] }, { date: today, time: '00:00' }).some(
      ({ date, skipReason }) => !skipReason && date < derby.startDate,
    )
  const ids = listElectiveChoices(context, settings.finishedAdventureIds).map(({ id }) => id)
  const begunIds = ids.filter((id) => context.begunElectiveIds.includes(id))
  const otherIds = sortBy(
    ids.filter((id) => !begunIds.includes(id)),
    (id) => Number(listPlans(id).some(({ season }) => season === 'derby') !== meetsBeforeDerby),
    (id) => listPlans(id).length,
  )
  const count = countElectives(context, { ...settings, electiveIds: begunIds })
  return [...begunIds, ...otherIds.slice(0, Math.max(RANK_ELECTIVE_COUNT - count, 0))]
}
