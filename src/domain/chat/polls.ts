import type { Event, Poll } from '../../generated/api'
import { createEventDraft } from '../calendar/eventDraft'
import { createEventRecord } from '../calendar/eventEdits'
import { deriveId } from '../records/deriveId'
import type { LocalDate } from '../time/localTime'

export function isPollOpen({ closesOn, isClosedEarly }: Poll, today: LocalDate): boolean {
  return !isClosedEarly && closesOn >= today
}

/** Returns the poll as it is after the household's ballot is replaced with `optionIndexes`. */
export function applyBallot(poll: Poll, optionIndexes: number[]): Poll {
  const { ballotCount, ownOptionIndexes, voteCounts } = poll
  return {
    ...poll,
    ballotCount:
      ballotCount - Number(ownOptionIndexes.length > 0) + Number(optionIndexes.length > 0),
    ownOptionIndexes: optionIndexes,
    voteCounts: voteCounts.map(
      (count, index) =>
        count - Number(ownOptionIndexes.includes(index)) + Number(optionIndexes.includes(index)),
    ),
  }
}

/** Empty if the unregistered household has not voted. */
export function getHouseholdOptionIndexes(poll: Poll, householdId: string): number[] {
  const ballot = poll.unregisteredBallots.find((entry) => entry.householdId === householdId)
  return ballot?.optionIndexes ?? []
}

/** Returns several options after a tie, and none if nobody has voted. */
export function listWinningOptions({ options, voteCounts }: Poll): string[] {
  const maxCount = Math.max(1, ...voteCounts)
  return options.filter((_option, index) => voteCounts[index] === maxCount)
}

/** Every phone derives the same id, so a poll has at most one event. */
export function getPollEventId(packId: string, { messageId }: Poll): string {
  return deriveId(packId, 'pollEvent', messageId)
}

/** The event is all-day, because a poll asks for no time. */
export function buildPollEvent(
  packId: string,
  poll: Poll,
  date: LocalDate,
  timeZone: string,
): Event {
  const draft = createEventDraft(date)
  const times = { ...draft.times, isAllDay: true }
  const event = createEventRecord(
    { ...draft, type: 'other', title: poll.eventTitle, times },
    timeZone,
  )
  return { ...event, id: getPollEventId(packId, poll) }
}
