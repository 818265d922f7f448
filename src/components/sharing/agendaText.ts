import { listAwardBlocks } from '../../domain/awards/awardBlocks'
import { removeDiagramLines } from '../../domain/library/diagrams'
import { getPresenterKey } from '../../domain/meetings/blocks'
import { scheduleBlocks } from '../../domain/meetings/schedule'
import { joinDetails, joinLines, joinParagraphs } from '../../domain/text'
import { addMinutes } from '../../domain/time/localTime'
import type { Block } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { formatDuration } from '../kit/formatDuration'
import {
  type FamilySource,
  formatAwards,
  formatHeading,
  formatMeetingNotes,
  type LeaderSource,
} from './messageParts'

export function formatFamilyAgenda(source: FamilySource): string {
  const { blocks, clock, meeting } = source
  const lines = scheduleBlocks(meeting.startTime, blocks).map(
    ({ startTime, title }) => `${clock.formatShortTime(startTime)} ${title}`,
  )
  return joinParagraphs(formatHeading(source), joinLines(...lines))
}

export function formatLeaderAgenda(source: LeaderSource): string {
  const { awards, blocks, clock, meeting, scouts } = source
  const paragraphs = scheduleBlocks(meeting.startTime, blocks).map((block) =>
    joinLines(
      joinDetails(
        `${clock.formatShortTime(block.startTime)} ${block.title}`,
        formatDuration(block.minutes),
        block.presenter.trim(),
      ),
      removeDiagramLines(block.notes).trim(),
    ),
  )
  return joinParagraphs(
    formatHeading(source),
    ...paragraphs,
    formatAwards(i18n.t('sharing.text.awards', { total: awards.length }), awards, scouts),
    formatMeetingNotes(meeting),
  )
}

/** Lists only the blocks of `presenter`, and the recipients if one of them hands out awards. */
export function formatPresenterSheet(source: LeaderSource, presenter: string): string {
  const { awards, blocks, clock, meeting, scouts } = source
  const isOwnBlock = (block: Block): boolean =>
    getPresenterKey(block.presenter) === getPresenterKey(presenter)
  const paragraphs = scheduleBlocks(meeting.startTime, blocks)
    .filter(isOwnBlock)
    .map(({ minutes, notes, startTime, title }) =>
      joinLines(
        `${clock.formatTimeRange(startTime, addMinutes(startTime, minutes))} ${title}`,
        removeDiagramLines(notes).trim(),
      ),
    )
  return joinParagraphs(
    formatHeading(source),
    i18n.t('sharing.text.presenterIntro', { count: paragraphs.length, presenter }),
    ...paragraphs,
    listAwardBlocks(blocks).some(isOwnBlock) &&
      formatAwards(i18n.t('sharing.text.awards', { total: awards.length }), awards, scouts),
  )
}
