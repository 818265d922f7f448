import {
  type GearGroup,
  getGearProgress,
  groupGearByAssignee,
  sortGear,
} from '../../domain/campouts/gear'
import { READINESS_CHECK_IDS } from '../../domain/campouts/readiness'
import { listOutdatedOverrides, resolveTrip, type Trip } from '../../domain/campouts/trip'
import { type Html, html } from '../../domain/printing/html'
import {
  createDocument,
  type PrintDocument,
  renderCheckRow,
  renderField,
  renderFootnote,
  renderHeader,
  renderSection,
  renderTwoColumns,
} from '../../domain/printing/layout'
import type { Headcount } from '../../domain/responses/headcount'
import { joinDetails } from '../../domain/text'
import type { ClockFormat } from '../../domain/time/formatting'
import { convertToLocal } from '../../domain/time/localTime'
import type { Campout, Event, GearItem } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import type { SheetWithClaims } from '../../redux/responses/responseSelectors'
import { formatTrip, listTourFields } from '../campouts/tourFields'
import { renderEmergencySteps, renderPhoneNumbers } from './emergencySections'
import { type FamilyTable, renderReplySections } from './familySections'
import { renderChecklist } from './renderChecklist'
import { renderHeadcount, renderSignups } from './responseSections'

export type PacketSource = {
  campout: Campout
  clock: ClockFormat
  event: Pick<Event, 'canceledAt' | 'cancelReason' | 'title'>
  eventTimesText: string
  eventTrip: Trip
  families: FamilyTable
  gear: readonly GearItem[]
  headcount: Headcount | undefined
  packName: string
  sheets: readonly SheetWithClaims[]
  timeZone: string
}

export function createPacketDocument(source: PacketSource): PrintDocument {
  const { campout, event, eventTimesText, gear, headcount, packName, sheets, timeZone } = source
  const { canceledAt, cancelReason, title } = event
  const overline = joinDetails(packName, i18n.t('printing.packet.title'))
  const sections = [
    renderHeader({ overline, subtitle: eventTimesText, title }),
    canceledAt !== null &&
      html`<p class="notice">${joinDetails(i18n.t('calendar.canceled'), cancelReason)}</p>`,
    renderTourPlan(source),
    renderPhoneNumbers(campout.emergencyContactRole),
    renderHeadcount(headcount),
    renderReplySections(source.families, ['yes', 'maybe']),
    renderSignups(sheets, source.clock),
    renderReadiness(campout),
    renderGear(gear),
    renderEmergencySteps(),
  ]
  const { depart } = resolveTrip(campout, source.eventTrip)
  const fileName = `campout-packet-${convertToLocal(depart, timeZone).date}`
  return createDocument({ body: html`${sections}`, fileName, title })
}

function renderTourPlan({ campout, clock, eventTrip, timeZone }: PacketSource): Html {
  const fields = listTourFields(campout, eventTrip, clock, timeZone)
  const eventTexts = formatTrip(eventTrip, clock, timeZone)
  const warnings = listOutdatedOverrides(campout, eventTrip).map((field) =>
    i18n.t(`campouts.tour.outdated.${field}.printed`, { value: eventTexts[field] }),
  )
  return renderSection(i18n.t('campouts.tabs.tour'), [
    ...fields.map(({ label, value }) => renderField(label, value)),
    ...warnings.map((warning) => html`<p class="notice">${warning}</p>`),
    renderFootnote(i18n.t('campouts.tour.disclaimer')),
  ])
}

function renderReadiness({ readinessChecks }: Campout): Html {
  const rows = READINESS_CHECK_IDS.map((id) => {
    const { detail, title } = i18n.t(`campouts.readiness.checks.${id}`, { returnObjects: true })
    return renderCheckRow(
      readinessChecks.includes(id),
      html`${title}<br /><small>${detail}</small>`,
    )
  })
  return renderSection(i18n.t('campouts.tabs.readiness'), [renderTwoColumns(rows)])
}

function renderGear(gear: readonly GearItem[]): Html {
  return renderSection(
    joinDetails(
      i18n.t('campouts.tabs.gear'),
      i18n.t('campouts.gear.progress', getGearProgress(gear)),
    ),
    groupGearByAssignee(sortGear(gear)).flatMap(renderGearGroup),
  )
}

function renderGearGroup({ assignee, items }: GearGroup): Html[] {
  return renderChecklist(
    joinDetails(
      assignee || i18n.t('campouts.gear.unassigned'),
      i18n.t('campouts.gear.itemCount', { count: items.length }),
    ),
    items.map(({ name, packed }) => renderCheckRow(packed, name)),
  )
}
