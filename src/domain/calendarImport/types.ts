import type { CalendarSource, Event, EventType } from '../../generated/api'
import type { ChangedField } from '../calendar/diffCalendar'
import type { ComparableEvent } from '../calendar/matchRules'
import type { ImportWindow, ParsedCalendar } from '../calendar/parsing/types'

/** A calendar that has been read. `url` is empty for a file. */
export type LoadedCalendar = ParsedCalendar & { url: string; window: ImportWindow }

/** A parsed event in the stored format and within the stored limits. */
export type IncomingEvent = ComparableEvent & {
  isPrivate: boolean
  /** True if `uid` and `recurrenceId` identify it within its calendar. */
  hasUniqueUid: boolean
}

/** A stored event as its source last described it. */
export type StoredEvent = ComparableEvent & { event: Event }

export type Addition = {
  id: string
  incoming: IncomingEvent
  guessedType: EventType
  exclusionIds: string[]
}

export type Update = {
  event: Event
  values: Partial<Event>
  /** The fields whose shown value changes. Empty if only the link to the source changes. */
  changedFields: ChangedField[]
}

export type ImportPlan = {
  source: CalendarSource
  isNewSource: boolean
  /** If there are any, `source` is a guess, and a leader must choose one of these or a new one. */
  possibleSources: CalendarSource[]
  added: Addition[]
  /** The events that a leader unchecked in an earlier import. */
  excluded: Addition[]
  changed: Update[]
  unchanged: Update[]
  /** This source's future events that the calendar no longer has. */
  removed: Event[]
  /** The future events that the calendar marks as canceled. */
  canceled: Event[]
  /** The canceled future events that the calendar has again, or at a new time. */
  restorable: Event[]
}

export type ImportChoices = {
  /** The ids of the additions to create and of the events to remove, cancel or restore. */
  checkedIds: ReadonlySet<string>
  /** Corrections of the guessed type, which apply to every addition with that title. */
  typesByTitle: ReadonlyMap<string, EventType>
  denIds: string[]
}
