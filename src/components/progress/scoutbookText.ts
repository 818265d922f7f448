import { formatProgramYear } from '../../domain/dens/programYear'
import { groupByAdventure, listUnenteredCompletions } from '../../domain/progress/completions'
import type { DenYear } from '../../domain/progress/denYear'
import { formatScoutName } from '../../domain/scouts/names'
import { formatTitledList, joinDetails, joinParagraphs } from '../../domain/text'
import type { LocalDate } from '../../domain/time/localTime'
import { i18n } from '../../global/translations/i18n'
import { formatDen } from '../dens/denDisplay'
import { formatScoutStatus } from './progressDisplay'

/** "Wolf", or "Tiger · 2025–26" for a year that ended before `today`. */
export function formatDenYear({ den, lastDate, year }: DenYear, today: LocalDate): string {
  return joinDetails(formatDen(den), lastDate < today && formatProgramYear(year))
}

/** Lists the completions that are not entered, by den and adventure. */
export function formatScoutbookList(denYears: readonly DenYear[], today: LocalDate): string {
  const sections = denYears.flatMap((denYear) =>
    groupByAdventure(listUnenteredCompletions(denYear)).map(({ adventure, entries }) =>
      formatTitledList(
        joinDetails(formatDenYear(denYear, today), adventure.name),
        entries.map((entry) => joinDetails(formatScoutName(entry.scout), formatScoutStatus(entry))),
      ),
    ),
  )
  return joinParagraphs(i18n.t('progress.scoutbook.title'), ...sections)
}
