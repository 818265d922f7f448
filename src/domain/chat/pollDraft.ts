import type { PollInputRequest, PollKind } from '../../generated/api'
import { MIN_POLL_OPTIONS } from '../limits'
import { addDays, type LocalDate, WEEK_DAYS } from '../time/localTime'

export type PollDraft = Required<PollInputRequest>

export type PollErrors = {
  closesOn?: 'closesInPast' | 'closesTooLate'
  eventTitle?: 'titleMissing'
  options?: 'duplicateOptions' | 'tooFewOptions'
}

export function createPollDraft(kind: PollKind, today: LocalDate): PollDraft {
  const closesOn = addDays(today, WEEK_DAYS)
  return addPollOption(addPollOption({ kind, options: [], eventTitle: '', closesOn }))
}

/** Appends an empty option, or in a date poll the date a week after the last. */
export function addPollOption(draft: PollDraft): PollDraft {
  const { closesOn, kind, options } = draft
  const option = kind === 'date' ? addDays(options.at(-1) ?? closesOn, WEEK_DAYS) : ''
  return { ...draft, options: [...options, option] }
}

/** Drops blank options, and sorts dates. */
export function normalizePollDraft(draft: PollDraft): PollDraft {
  const options = draft.options.map((option) => option.trim()).filter(Boolean)
  return {
    ...draft,
    eventTitle: draft.eventTitle.trim(),
    options: draft.kind === 'date' ? options.sort() : options,
  }
}

export function findPollErrors(draft: PollDraft, today: LocalDate): PollErrors {
  const { closesOn, eventTitle, kind, options } = normalizePollDraft(draft)
  const errors: PollErrors = {}
  if (options.length < MIN_POLL_OPTIONS) {
    errors.options = 'tooFewOptions'
  } else if (new Set(options).size < options.length) {
    errors.options = 'duplicateOptions'
  }
  if (kind === 'date' && eventTitle === '') {
    errors.eventTitle = 'titleMissing'
  }
  if (closesOn < today) {
    errors.closesOn = 'closesInPast'
  } else if (kind === 'date' && options.some((date) => date < closesOn)) {
    errors.closesOn = 'closesTooLate'
  }
  return errors
}
