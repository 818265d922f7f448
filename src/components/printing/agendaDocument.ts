import { type DenAwards, groupAwards } from '../../domain/awards/awardList'
import { listDiagrams, removeDiagramLines } from '../../domain/library/diagrams'
import { calculateEndTime, scheduleBlocks } from '../../domain/meetings/schedule'
import { type Html, html } from '../../domain/printing/html'
import {
  createDocument,
  type PrintDocument,
  renderCheckRow,
  renderHeader,
  renderSection,
} from '../../domain/printing/layout'
import { formatScoutName } from '../../domain/scouts/names'
import { joinDetails } from '../../domain/text'
import { type ClockFormat, formatStandaloneDate } from '../../domain/time/formatting'
import type { ClockTime } from '../../domain/time/localTime'
import { i18n } from '../../global/translations/i18n'
import { formatDen } from '../dens/denDisplay'
import { formatDuration } from '../kit/formatDuration'
import type { FamilySource, LeaderSource } from '../sharing/messageParts'
import { renderChecklist } from './renderChecklist'
import { renderDiagram } from './renderDiagram'

type BlockRow = { minutes: number; startTime: ClockTime; title: string }

export function createFamilyAgendaDocument(source: FamilySource, packName: string): PrintDocument {
  const { blocks, clock, meeting } = source
  const rows = scheduleBlocks(meeting.startTime, blocks).map((block) =>
    renderBlockRow(block, clock),
  )
  return createDocument({
    body: html`${[renderMeetingHeader(source, packName), renderSection(i18n.t('printing.agenda.title'), rows)]}`,
    fileName: `agenda-${meeting.date}`,
    title: meeting.title,
  })
}

export function createLeaderAgendaDocument(source: LeaderSource, packName: string): PrintDocument {
  const { awards, clock, meeting, scouts } = source
  const blocks = scheduleBlocks(meeting.startTime, source.blocks)
  const rows = blocks.map((block) => renderBlockRow(block, clock, block.presenter))
  const blockNotes = blocks.flatMap(({ notes, startTime, title }) =>
    renderNotes(joinDetails(clock.formatTime(startTime), title), notes),
  )
  const sections = [
    renderMeetingHeader(source, joinDetails(packName, i18n.t('sharing.leaders.label'))),
    renderSection(i18n.t('printing.agenda.title'), rows),
    renderSection(
      joinDetails(i18n.t('awards.title'), String(awards.length)),
      groupAwards(awards, scouts).flatMap(renderDenAwards),
    ),
    renderSection(i18n.t('common.notes'), [
      ...renderNotes(meeting.title, meeting.notes),
      ...blockNotes,
    ]),
  ]
  return createDocument({
    body: html`${sections}`,
    fileName: `leader-agenda-${meeting.date}`,
    title: meeting.title,
  })
}

function renderMeetingHeader({ blocks, clock, meeting }: FamilySource, overline: string): Html {
  const { date, startTime, title } = meeting
  const times = clock.formatTimeRange(startTime, calculateEndTime(startTime, blocks))
  return renderHeader({
    overline,
    subtitle: joinDetails(formatStandaloneDate(date, 'full'), times),
    title,
  })
}

function renderBlockRow(block: BlockRow, clock: ClockFormat, presenter = ''): Html {
  const detail = joinDetails(presenter.trim(), formatDuration(block.minutes))
  return html`<div class="row">
    <p class="time">${clock.formatTime(block.startTime)}</p>
    <p class="value"><b>${block.title}</b></p>
    <p class="aside">${detail}</p>
  </div>`
}

/** Returns a block for each paragraph of `notes` and its diagrams. The first includes the heading. */
function renderNotes(title: string, notes: string): Html[] {
  const heading = html`<h3>${title}</h3>`
  const paragraphs = notes
    .trim()
    .split(/\n\s*\n/)
    .filter(Boolean)
  return paragraphs.map(
    (text, index) =>
      html`${index === 0 && heading}
        <p class="paragraph"><span class="multiline">${removeDiagramLines(text)}</span></p>
        ${listDiagrams(text).map(renderDiagram)}`,
  )
}

function renderDenAwards({ den, recipients }: DenAwards): Html[] {
  const rows = recipients.flatMap(({ awards, scout }) =>
    awards.map(({ award, given }) =>
      renderCheckRow(given, html`<b>${formatScoutName(scout)}</b> ${award}`),
    ),
  )
  return renderChecklist(formatDen(den), rows)
}
