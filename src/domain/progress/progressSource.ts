import { type DenDirectory } from '../dens/denDirectory'
import { getProgramYear } from '../dens/programYear'
import { type ResolvedMeeting, resolveMeeting } from '../meetings/meeting'
import { getRecord, type Tables } from '../records/tables'
import type { LocalDate } from '../time/localTime'

/** Everything that progress is derived from. */
export type ProgressSource = { directory: DenDirectory; tables: Tables; timeZone: string }

/** Returns the den's school grade on `date`, which indexes RANKS, even if the den has ended. */
export function getDenGrade(
  { directory, tables }: ProgressSource,
  denId: string | null,
  date: LocalDate,
): number | undefined {
  const kindergartenYear = denId ? getRecord(tables, 'den', denId)?.kindergartenYear : undefined
  return typeof kindergartenYear === 'number'
    ? getProgramYear(date, directory.yearStartMonth) - kindergartenYear
    : undefined
}

export function getScoutGrade(
  source: ProgressSource,
  scoutId: string,
  date: LocalDate,
): number | undefined {
  return getDenGrade(source, getRecord(source.tables, 'scout', scoutId)?.denId ?? null, date)
}

export function findMeeting(
  { tables, timeZone }: ProgressSource,
  meetingId: string,
): ResolvedMeeting | undefined {
  const record = getRecord(tables, 'meeting', meetingId)
  return record && resolveMeeting(tables, record, timeZone)
}
