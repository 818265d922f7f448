import { type Html, html } from '../../domain/printing/html'
import {
  createDocument,
  type PrintDocument,
  renderHeader,
  renderSection,
} from '../../domain/printing/layout'
import { groupSheets } from '../../domain/responses/sheets'
import type { ClockFormat } from '../../domain/time/formatting'
import { i18n } from '../../global/translations/i18n'
import type { SheetWithClaims } from '../../redux/responses/responseSelectors'
import { formatSheetTitle } from '../calendar/formatShift'

type SignupsSource = {
  clock: ClockFormat
  /** False for the families' version, which only marks a spot as taken. */
  hasNames: boolean
  header: Parameters<typeof renderHeader>[0]
  sheets: readonly SheetWithClaims[]
}

/** Prints one line for each spot. An open one is left blank, to be filled in by hand. */
export function createSignupsDocument(source: SignupsSource): PrintDocument {
  const { clock, hasNames, header, sheets } = source
  const sections = groupSheets(sheets)
    .flatMap((group) => group.sheets)
    .map((sheet) => renderSection(formatSheetTitle(sheet, clock), renderSpots(sheet, hasNames)))
  return createDocument({
    body: html`${[renderHeader(header), ...sections]}`,
    fileName: 'sign-up-sheets',
    title: header.title,
  })
}

function renderSpots({ cap, claims }: SheetWithClaims, hasNames: boolean): Html[] {
  return Array.from({ length: Math.max(cap, claims.length) }, (_value, index) => {
    const claim = claims[index]
    const helper = claim && (hasNames ? claim.displayName : i18n.t('signups.print.taken'))
    return html`<div class="row spot">
      <p class="number">${index + 1}</p>
      <p class="value">${helper}</p>
      <p class="value">${claim?.contribution}</p>
    </div>`
  })
}
