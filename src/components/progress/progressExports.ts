import { formatCsv } from '../../domain/csv/formatCsv'
import { formatProgramYear } from '../../domain/dens/programYear'
import { type Html, html } from '../../domain/printing/html'
import {
  createDocument,
  type PrintDocument,
  renderField,
  renderFootnote,
  renderHeader,
  renderSection,
} from '../../domain/printing/layout'
import { type Advancement, getBadge } from '../../domain/progress/advancements'
import type { DenYear } from '../../domain/progress/denYear'
import { listDenOpenWork } from '../../domain/progress/makeUps'
import { listTrackedAdventures } from '../../domain/progress/progressGrid'
import { listRequirements } from '../../domain/progress/requirements'
import {
  hasRequirement,
  type ScoutAdventure,
  type ScoutProgress,
} from '../../domain/progress/scoutProgress'
import { formatScoutName } from '../../domain/scouts/names'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import { i18n } from '../../global/translations/i18n'
import { formatDen } from '../dens/denDisplay'
import { formatRequirementName } from './progressDisplay'

const CSV_COLUMNS = [
  'firstName',
  'lastInitial',
  'den',
  'adventure',
  'status',
  'completedOn',
  'remaining',
  'given',
  'entered',
] as const

/** A grid of scouts by adventure, followed by the make-ups. */
export function createProgressDocument(denYear: DenYear, packName: string): PrintDocument {
  const { den, scouts, year } = denYear
  const adventures = listTrackedAdventures(denYear)
  const title = i18n.t('progress.grid.title', { den: formatDen(den) })
  const gridRows = scouts.map((progress) =>
    renderGridRow(
      formatScoutName(progress.scout),
      listEntries(progress, adventures).map(formatCell),
    ),
  )
  const makeUpRows = listDenOpenWork(denYear).makeUps.map(({ missed, scout }) =>
    renderField(formatScoutName(scout), missed.map(formatRequirementName).join(', ')),
  )
  const sections = [
    renderHeader({
      overline: joinDetails(packName, i18n.t('sharing.leaders.label')),
      subtitle: formatProgramYear(year),
      title,
    }),
    renderSection(i18n.t('progress.grid.adventures'), [
      renderGridRow(
        '',
        adventures.map(({ name }) => name),
      ),
      ...gridRows,
    ]),
    renderFootnote(i18n.t('progress.grid.printKey')),
    renderSection(i18n.t('progress.makeUps.title'), makeUpRows),
  ]
  return createDocument({ body: html`${sections}`, fileName: getFileName(denYear), title })
}

/** One row for each scout and adventure, and one for each scout's badge. */
export function buildProgressFile(denYear: DenYear): {
  mimeType: string
  name: string
  text: string
} {
  const adventures = listTrackedAdventures(denYear)
  const rows = denYear.scouts.flatMap((progress) =>
    listEntries(progress, [...adventures, getBadge(progress.rank)]).map((entry) => {
      const cells = buildCsvCells(progress, entry, formatDen(denYear.den))
      return CSV_COLUMNS.map((column) => cells[column])
    }),
  )
  const header = CSV_COLUMNS.map((column) => i18n.t(`progress.csv.columns.${column}`))
  return {
    mimeType: 'text/csv',
    name: `${getFileName(denYear)}.csv`,
    text: formatCsv([header, ...rows]),
  }
}

function buildCsvCells(
  progress: ScoutProgress,
  { adventure, award, completedOn, finishedCount, isEntered, scout }: ScoutAdventure,
  denName: string,
): Record<(typeof CSV_COLUMNS)[number], string> {
  const openStatus = finishedCount > 0 ? 'begun' : 'notStarted'
  return {
    adventure: adventure.name,
    completedOn: completedOn ?? '',
    den: denName,
    entered: formatFlag(isEntered),
    firstName: scout.firstName,
    given: formatFlag(award?.given),
    lastInitial: scout.lastInitial,
    // Without the number sign, a spreadsheet reads "1, 3, 5" as a date.
    remaining: listRequirements(adventure)
      .filter((requirement) => !hasRequirement(progress, requirement))
      .map(({ number }) => `#${number}`)
      .join(', '),
    status: i18n.t(`progress.csv.statuses.${completedOn ? 'complete' : openStatus}`),
  }
}

function listEntries(
  progress: ScoutProgress,
  adventures: readonly Advancement[],
): ScoutAdventure[] {
  return adventures.flatMap(({ id }) => progress.adventures.get(id) ?? [])
}

function renderGridRow(label: string, cells: readonly string[]): Html {
  return html`<div class="row">
    <p class="value"><b>${label}</b></p>
    ${cells.map((cell) => html`<p class="cell">${cell}</p>`)}
  </div>`
}

function formatCell({ adventure, completedOn, finishedCount }: ScoutAdventure): string {
  if (completedOn) {
    return formatDate(completedOn, 'monthDay')
  }
  return finishedCount === 0
    ? ''
    : i18n.t('common.countOf', { total: adventure.requirements.length, value: finishedCount })
}

function formatFlag(value: boolean | undefined): string {
  return i18n.t(value ? 'records.values.yes' : 'records.values.no')
}

function getFileName({ rank, year }: DenYear): string {
  return `progress-${rank ?? 'den'}-${year}`
}
