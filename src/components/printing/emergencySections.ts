import { type Html, html } from '../../domain/printing/html'
import {
  renderField,
  renderFootnote,
  renderSection,
  renderTwoColumns,
} from '../../domain/printing/layout'
import {
  getSafetySection,
  SAFETY_REFERENCE,
  type SafetyItem,
  type SafetyList,
} from '../../domain/safety/safetyReference'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import { i18n } from '../../global/translations/i18n'

const HELPLINE_IDS = ['emergency', 'poisonControl', 'scoutsFirst'] as const
const BLANK_LINE_IDS = ['tripLeader', 'secondLeader', 'campOffice', 'hospital', 'council'] as const
// The section ids of each column. Together they fill most of one page.
const SAFETY_COLUMNS = [
  ['missing-child', 'anaphylaxis', 'other-emergency'],
  ['cpr', 'lightning'],
]

/** The national helplines, then blank lines for the numbers that the app does not store. */
export function renderPhoneNumbers(emergencyContactRole: string): Html {
  const helplines = HELPLINE_IDS.map((id) =>
    renderField(i18n.t(`printing.packet.phones.${id}`), SAFETY_REFERENCE.phoneNumbers[id]),
  )
  const blankLines = [
    joinDetails(i18n.t('campouts.tour.emergencyContact'), emergencyContactRole),
    ...BLANK_LINE_IDS.map((id) => i18n.t(`printing.packet.phones.${id}`)),
  ].map((label) => html`<p class="blank"><small>${label}</small></p>`)
  return renderSection(i18n.t('printing.packet.phones.title'), [
    html`${helplines}${renderTwoColumns(blankLines)}`,
  ])
}

/** A single block, so that all of the steps are on one page. */
export function renderEmergencySteps(): Html {
  const disclaimer = i18n.t('printing.packet.emergencyDisclaimer', {
    date: formatDate(SAFETY_REFERENCE.compiledOn, 'monthDayYear'),
  })
  const columns = SAFETY_COLUMNS.map(
    (sectionIds) => html`<div class="steps">${sectionIds.map(renderSafetySection)}</div>`,
  )
  return renderSection(i18n.t('printing.packet.emergencySteps'), [
    html`${renderFootnote(disclaimer)}${renderTwoColumns(columns)}`,
  ])
}

function renderSafetySection(sectionId: string): Html {
  const { lists, summary, title } = getSafetySection(sectionId)
  return html`<h3>${title}</h3>
    <p>${summary}</p>
    ${lists.map(renderSafetyList)}`
}

function renderSafetyList({ isOrdered, items, title }: SafetyList): Html {
  const listItems = items.map(renderSafetyItem)
  const list = isOrdered
    ? html`<ol>
        ${listItems}
      </ol>`
    : html`<ul>
        ${listItems}
      </ul>`
  return html`<h4>${title}</h4>
    ${list}`
}

function renderSafetyItem({ detail, phoneId, text }: SafetyItem): Html {
  const phoneNumber = phoneId && SAFETY_REFERENCE.phoneNumbers[phoneId]
  return html`<li>${text} <b class="nowrap">${phoneNumber}</b> <small>${detail}</small></li>`
}
