import { type Html, html } from '../../domain/printing/html'
import { renderField, renderFootnote, renderSection } from '../../domain/printing/layout'
import type { Headcount } from '../../domain/responses/headcount'
import { joinDetails } from '../../domain/text'
import type { ClockFormat } from '../../domain/time/formatting'
import { i18n } from '../../global/translations/i18n'
import type { SheetWithClaims } from '../../redux/responses/responseSelectors'
import { formatSheetTitle } from '../calendar/formatShift'

const HEADCOUNT_FIELDS = ['total', 'scouts', 'adults', 'siblingCount'] as const

/** Without `headcount`, the figures are left blank to fill in by hand. */
export function renderHeadcount(headcount: Headcount | undefined): Html {
  const figures = HEADCOUNT_FIELDS.map(
    (field) =>
      html`<div class="value">
        <small>${i18n.t(`printing.packet.headcount.${field}`)}</small>
        <p class="figure">${headcount?.[field]}</p>
      </div>`,
  )
  const replies =
    headcount && i18n.t('printing.packet.headcount.replies', headcount.householdCounts)
  return renderSection(i18n.t('printing.packet.headcount.title'), [
    html`<div class="row">${figures}</div>
      ${replies && renderFootnote(replies)}`,
  ])
}

export function renderSignups(sheets: readonly SheetWithClaims[], clock: ClockFormat): Html {
  const rows = sheets.map((sheet) => {
    const { cap, claims } = sheet
    const names = claims
      .map(({ contribution, displayName }) =>
        contribution ? `${displayName} (${contribution})` : displayName,
      )
      .join(', ')
    const openCount = cap - claims.length
    const openSpots = openCount > 0 && i18n.t('printing.packet.openSpots', { count: openCount })
    return renderField(formatSheetTitle(sheet, clock), joinDetails(names, openSpots))
  })
  return renderSection(i18n.t('printing.packet.signups'), rows)
}
