import { isHouseholdChecked } from '../../domain/checklists/checks'
import { splitIntoBatches } from '../../domain/collections'
import { listHouseholdDenIds } from '../../domain/dens/householdDens'
import { type Html, html } from '../../domain/printing/html'
import { renderCheckbox, renderSection } from '../../domain/printing/layout'
import {
  filterReplies,
  type HouseholdReply,
  type ReplyStatus,
} from '../../domain/responses/headcount'
import { joinDetails } from '../../domain/text'
import type { ChecklistColumn } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import type { FormatDens } from '../dens/useFormatDens'
import { formatHousehold, sortByHouseholdName } from '../households/householdDisplay'
import { formatParty } from '../responses/rsvpDisplay'

// Each block repeats the column names, so no page starts with unlabeled boxes.
const ROWS_PER_BLOCK = 10

/** A document can be shared, so it prints no phone number and no answer to an event's question. */
export type FamilyTable = {
  columns: readonly ChecklistColumn[]
  formatDens: FormatDens
  replies: readonly HouseholdReply[]
}

/** Renders one section for each of `statuses` that has a family. */
export function renderReplySections(table: FamilyTable, statuses: readonly ReplyStatus[]): Html {
  const sections = statuses.map((status) =>
    renderFamilySection(i18n.t(`printing.families.statuses.${status}`), {
      ...table,
      replies: filterReplies(table.replies, status),
    }),
  )
  return html`${sections}`
}

export function renderFamilySection(title: string, table: FamilyTable): Html {
  const { columns, replies } = table
  const headings =
    columns.length > 0 &&
    html`<div class="row">
      <p class="value"></p>
      ${columns.map(({ name }) => html`<b class="check-cell">${name}</b>`)}
    </div>`
  const rows = sortByHouseholdName(replies).map((reply) => renderFamilyRow(reply, table))
  return renderSection(
    joinDetails(title, i18n.t('responses.replies.familyCount', { count: replies.length })),
    splitIntoBatches(rows, ROWS_PER_BLOCK).map((chunk) => html`${headings}${chunk}`),
  )
}

function renderFamilyRow({ household, rsvp }: HouseholdReply, table: FamilyTable): Html {
  const detail = joinDetails(
    rsvp && rsvp.answer !== 'no' && formatParty(rsvp),
    table.formatDens(listHouseholdDenIds(household.dens)),
  )
  const cells = table.columns.map(
    (column) =>
      html`<div class="check-cell">${renderCheckbox(isHouseholdChecked(column, household))}</div>`,
  )
  return html`<div class="row">
    <p class="value"><b>${formatHousehold(household)}</b> <small>${detail}</small></p>
    ${cells}
  </div>`
}
