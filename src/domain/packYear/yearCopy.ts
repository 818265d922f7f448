import type { Event } from '../../generated/api'
import type { CalendarEntry } from '../calendar/calendarEntries'
import { buildEventCopy } from '../calendar/eventCopy'
import { convertToDraft } from '../calendar/eventDraft'
import { convertToLocalTimes, moveToDate } from '../calendar/eventTimes'
import { resolveEvent } from '../calendar/planTimes'
import {
  findOrdinalDate,
  findPatternOrdinal,
  inferPattern,
  keepsWeekOfMonth,
} from '../calendar/seriesPattern'
import type { Checkpoint } from '../checkpoints'
import { groupBy, sortBy } from '../collections'
import { listDenChoices, listDens } from '../dens/denDirectory'
import { getProgramYearStart } from '../dens/programYear'
import { buildCreate, type Change } from '../records/changes'
import { deriveId } from '../records/deriveId'
import { getRecord, type Tables } from '../records/tables'
import { addDays, addMonths, getWeekday, type LocalDate, WEEK_DAYS } from '../time/localTime'
import {
  type EventProposal,
  isOpenProposal,
  isSimilarEvent,
  type ProposalContext,
} from './proposals'
import { isPackEvent, listYearEvents } from './yearMonths'

const YEAR_WEEKS = 52

export type CopyProposal = EventProposal & { source: Event }

/** Proposes a copy of each event of the previous program year, except its den meetings. */
export function proposeCopies(context: ProposalContext): CopyProposal[] {
  const { directory, entries, tables, timeZone, year } = context
  const sources = listYearEvents(entries, year - 1, directory.yearStartMonth)
    .filter(isPackEvent)
    .flatMap(({ id }) => getRecord(tables, 'event', id) ?? [])
  const packEvents = listYearEvents(entries, year, directory.yearStartMonth).filter(isPackEvent)
  const proposals = [...groupBy(sources, (source) => getPatternKey(source, timeZone)).values()]
    .flatMap((group) => proposeGroupCopies(group, packEvents, context))
    .filter((proposal) => isOpenProposal(proposal, context))
  return sortBy(
    proposals,
    ({ draft }) => draft.times.startDate,
    ({ source }) => source.start,
  )
}

/** True if an event of the previous program year has been copied into `context.year`. */
export function hasCopiedEvents(context: Omit<ProposalContext, 'timeZone' | 'today'>): boolean {
  const { directory, entries, tables, year } = context
  return listYearEvents(entries, year - 1, directory.yearStartMonth)
    .filter(isPackEvent)
    .some(({ id }) => getRecord(tables, 'event', deriveCopyId(id, context)))
}

/** Creates the copies, the dens that they are for, and the year's Lion den if `addsLionDen`. */
export async function buildYearSetup(
  { addsLionDen, copies }: { addsLionDen: boolean; copies: readonly CopyProposal[] },
  { directory, tables, timeZone, year }: ProposalContext,
  onCheckpoint?: Checkpoint,
): Promise<Change[]> {
  const denIds = new Set(copies.flatMap(({ draft }) => draft.denIds))
  const newDens = listDenChoices(directory, getProgramYearStart(year, directory.yearStartMonth))
    .filter(({ id, rank }) => denIds.has(id) || (addsLionDen && rank === 'lion'))
    .filter(({ id }) => !getRecord(tables, 'den', id))
  const changes = newDens.map((den) => buildCreate('den', den))
  for (const copy of copies) {
    changes.push(...buildEventCopy(tables, copy, { id: directory.packId, timeZone }))
    await onCheckpoint?.()
  }
  return changes
}

/** Groups a series by weekday. Single pack nights count as one, and so does an imported series. */
function getPatternKey(event: Event, timeZone: string): string {
  const importKey = (event.recurrenceId && event.sourceUid) || event.id
  const seriesKey = event.seriesId ?? (event.type === 'pack_night' ? event.type : importKey)
  return `${seriesKey}/${getWeekday(convertToLocalTimes(event, timeZone).startDate)}`
}

/** `sources` share a pattern key. A monthly pattern keeps its week of the month. */
function proposeGroupCopies(
  sources: readonly Event[],
  packEvents: readonly CalendarEntry[],
  context: ProposalContext,
): CopyProposal[] {
  const { directory, tables, timeZone, year } = context
  const yearStart = getProgramYearStart(year, directory.yearStartMonth)
  const dates = sources.map((source) => convertToLocalTimes(source, timeZone).startDate)
  const pattern = inferPattern(
    dates,
    getWeekday(dates[0] ?? yearStart),
    sources[0]?.seriesFrequency ?? 'unspecified',
  )

  function getNewDate(date: LocalDate): LocalDate {
    if (keepsWeekOfMonth(pattern)) {
      return findOrdinalDate(
        addMonths(date, 12),
        findPatternOrdinal(date, pattern),
        pattern.weekday,
      )
    }
    const newDate = addDays(date, YEAR_WEEKS * WEEK_DAYS)
    return newDate < yearStart ? addDays(newDate, WEEK_DAYS) : newDate
  }

  return sources.map((source) => {
    // The copy's plans are unpublished, so it stores the end that they gave the source.
    const { times, ...details } = convertToDraft(resolveEvent(tables, source, timeZone), timeZone)
    const draft = {
      ...details,
      denIds: mapDenIds(source.denIds, context),
      times: moveToDate(times, getNewDate(times.startDate)),
    }
    return {
      id: deriveCopyId(source.id, context),
      seriesId: source.seriesId && deriveCopyId(source.seriesId, context),
      seriesFrequency: source.seriesFrequency,
      draft,
      duplicateRisk: packEvents.some((entry) => isSimilarEvent(entry, draft))
        ? 'similarEvent'
        : findSourceRisk(source, tables),
      source,
    }
  })
}

/**
 * A canceled event was often replaced by another, unless it is part of a series. A link goes on
 * importing its own events.
 */
function findSourceRisk(
  { canceledAt, seriesId, sourceId }: Event,
  tables: Tables,
): CopyProposal['duplicateRisk'] {
  if (canceledAt && !seriesId) {
    return 'canceledEvent'
  }
  return sourceId && getRecord(tables, 'calendarSource', sourceId)?.url ? 'linkedEvent' : undefined
}

/** An event stays with its ranks: a Webelos hike is for the new Webelos. Other dens keep theirs. */
function mapDenIds(denIds: readonly string[], { directory, year }: ProposalContext): string[] {
  const { yearStartMonth } = directory
  const dens = listDens(directory, denIds, getProgramYearStart(year - 1, yearStartMonth))
  const newDens = dens.flatMap((den) =>
    den.rank
      ? listDenChoices(directory, getProgramYearStart(year, yearStartMonth)).filter(
          ({ rank }) => rank === den.rank,
        )
      : den,
  )
  return [...new Set(newDens.map(({ id }) => id))]
}

function deriveCopyId(
  sourceId: string,
  { directory, year }: Pick<ProposalContext, 'directory' | 'year'>,
): string {
  return deriveId(directory.packId, 'yearCopy', year, sourceId)
}
