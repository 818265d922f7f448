import { v4 as createUuid } from 'uuid'

import type { SignupSheet } from '../../generated/api'
import { buildCreate, buildUpdate, type Change } from '../records/changes'
import { getShiftOffsets, listSplitLengths, type ShiftOffsets, splitIntoShifts } from './shifts'

const DEFAULT_CAP = 2

/** The values of the sheet form. */
export type SheetDraft = Pick<SignupSheet, 'asksContribution' | 'cap' | 'item'> & {
  offsets: ShiftOffsets | null
  /** The length of the shifts into which `offsets` is split, or null for one sheet. */
  splitMinutes: number | null
}

export function createSheetDraft(sheet?: SignupSheet): SheetDraft {
  return {
    item: sheet?.item ?? '',
    cap: sheet?.cap ?? DEFAULT_CAP,
    asksContribution: sheet?.asksContribution ?? false,
    offsets: sheet ? getShiftOffsets(sheet) : null,
    splitMinutes: null,
  }
}

/** Returns no shift for a draft that has no time. */
export function listDraftShifts(
  draft: Pick<SheetDraft, 'offsets' | 'splitMinutes'>,
): ShiftOffsets[] {
  const { offsets, splitMinutes } = draft
  if (!offsets) {
    return []
  }
  const isSplit = splitMinutes !== null && listSplitLengths(offsets).includes(splitMinutes)
  return isSplit ? splitIntoShifts(offsets, splitMinutes) : [offsets]
}

/** Creates one sheet for each of the draft's shifts, or one without a time. */
export function buildSheetCreates(eventId: string, draft: SheetDraft): Change[] {
  const timeValues = draft.offsets ? listDraftShifts(draft) : [{}]
  return timeValues.map((times) =>
    buildCreate('signupSheet', { ...pickDetails(draft), ...times, eventId, id: createUuid() }),
  )
}

export function buildSheetUpdate(shownSheet: SignupSheet, draft: SheetDraft): Change {
  const times = draft.offsets ?? { startOffsetMinutes: null }
  return buildUpdate('signupSheet', shownSheet, { ...pickDetails(draft), ...times })
}

function pickDetails(draft: SheetDraft): Omit<SheetDraft, 'offsets' | 'splitMinutes'> {
  return { item: draft.item.trim(), cap: draft.cap, asksContribution: draft.asksContribution }
}
