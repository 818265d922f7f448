import type { HouseholdRsvp } from '../../generated/api'
import { MAX_ANSWER_AGE_MS, MAX_PARTY_COUNT } from '../limits'

/** How many people of a household an RSVP covers. */
export type Party = Pick<HouseholdRsvp, 'adults' | 'scouts' | 'siblingCount'>
export type RsvpValues = Party & Pick<HouseholdRsvp, 'answer' | 'questionAnswer'>

export const RSVP_ANSWERS = ['yes', 'maybe', 'no'] as const
export const PARTY_FIELDS = ['adults', 'scouts', 'siblingCount'] as const

export function countPeople({ adults, scouts, siblingCount }: Party): number {
  return adults + scouts + siblingCount
}

export function pickRsvpValues(values: RsvpValues): RsvpValues {
  const { adults, answer, questionAnswer, scouts, siblingCount } = values
  return { answer, adults, scouts, siblingCount, questionAnswer }
}

export function findRsvpError(values: RsvpValues): 'emptyParty' | 'outOfRange' | undefined {
  if (!PARTY_FIELDS.every((field) => values[field] >= 0 && values[field] <= MAX_PARTY_COUNT)) {
    return 'outOfRange'
  }
  return values.answer !== 'no' && countPeople(values) === 0 ? 'emptyParty' : undefined
}

/** Clamps to the API's range, because the phone's clock can change while an answer is queued. */
export function calculateAnswerAgeMs(answeredAtMs: number, nowMs: number): number {
  return Math.min(Math.max(nowMs - answeredAtMs, 0), MAX_ANSWER_AGE_MS)
}

/** Replaces the RSVP of the same event and household, if any, and puts `rsvp` last. */
export function upsertRsvp<Rsvp extends { eventId: string; householdId?: string }>(
  rsvps: readonly Rsvp[],
  rsvp: Rsvp,
): Rsvp[] {
  const otherRsvps = rsvps.filter(
    ({ eventId, householdId }) => eventId !== rsvp.eventId || householdId !== rsvp.householdId,
  )
  return [...otherRsvps, rsvp]
}
