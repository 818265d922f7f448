export type CalendarErrorReason =
  | 'archive'
  | 'empty'
  | 'encoding'
  | 'fileAccess'
  | 'hostError'
  | 'network'
  | 'notCalendar'
  | 'notFound'
  | 'signInRequired'
  | 'timeout'
  | 'tooComplex'
  | 'tooLarge'
  | 'tooManyEvents'
  | 'truncated'
  | 'webPage'

/** The whole calendar is unreadable, so nothing may be imported or removed. */
export class CalendarError extends Error {
  readonly reason: CalendarErrorReason

  constructor(reason: CalendarErrorReason) {
    super(`Unreadable calendar: ${reason}`)
    this.name = 'CalendarError'
    this.reason = reason
  }
}

/** One property is malformed. Its event is skipped with a warning. */
export class PropertyError extends Error {}
