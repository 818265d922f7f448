import { v4 as createUuid } from 'uuid'

import { buildRecord } from '../../src/domain/records/buildRecord'
import { buildCreate } from '../../src/domain/records/changes'
import type { RsvpValues } from '../../src/domain/responses/rsvp'
import type { Event, FamilySheet, SignupSheet } from '../../src/generated/api'
import { buildEvent } from './records'
import { pushRecords, type TestMember } from './TestApi'

export function buildRsvpValues(values: Partial<RsvpValues> = {}): RsvpValues {
  return { answer: 'yes', adults: 2, scouts: 2, siblingCount: 1, questionAnswer: '', ...values }
}

export function buildSheet(values: Partial<SignupSheet> = {}): SignupSheet {
  return buildRecord('signupSheet', {
    id: createUuid(),
    eventId: createUuid(),
    item: 'Snacks',
    cap: 2,
    ...values,
  })
}

export function buildFamilySheet(values: Partial<FamilySheet> = {}): FamilySheet {
  const claims = { claimCount: 0, hasOwnClaim: false, contributions: [], ownContribution: '' }
  return { ...buildSheet(), ...claims, ...values }
}

/** Creates next week's Pinewood Derby, with a Snacks sheet of `cap` spots. */
export async function createEventWithSheet(leader: TestMember, cap = 2, values?: Partial<Event>) {
  const event = buildEvent(values)
  const sheet = buildSheet({ cap, eventId: event.id })
  await pushRecords(leader, [buildCreate('event', event), buildCreate('signupSheet', sheet)])
  return { event, sheet }
}
