import { v4 as createUuid } from 'uuid'

import { claimSpot, saveOwnRsvp, writeInHelper } from '../../src/api/responses'
import { buildCreate } from '../../src/domain/records/changes'
import type { RsvpAnswer, SignupSheet } from '../../src/generated/api'
import type { Login } from '../logins/testAccounts'
import { buildSheet } from '../seeding/responses'
import { pushRecords } from '../seeding/TestApi'
import { type DemoEvents, EVENT_DENS, type EventName } from './buildEvents'
import type { DemoPack } from './DemoPack'
import {
  CHRIS,
  DANA,
  ELENA,
  filterHouseholds,
  JORDAN,
  listAdults,
  MARIA,
  OMAR,
  PRIYA,
} from './households'

/** Households answer in this repeating order. `null` is no reply. */
const ANSWER_CYCLE: readonly (RsvpAnswer | null)[] = [
  'yes',
  'yes',
  'yes',
  'yes',
  'yes',
  'yes',
  'maybe',
  'yes',
  null,
  'yes',
  'no',
]

type DemoSheet = Partial<SignupSheet> & {
  eventName: EventName
  claimants: Login[]
  /** In the order of `claimants`. */
  contributions?: string[]
  /** A helper whom a leader writes in. */
  helperName?: string
}

const PIT_CREW = { eventName: 'derby', item: 'Pit crew', cap: 2 } as const

const SHEETS: readonly DemoSheet[] = [
  { eventName: 'wolfMeeting', item: 'Den snack', cap: 1, claimants: [] },
  {
    eventName: 'derby',
    item: 'Track setup',
    cap: 4,
    claimants: [CHRIS, PRIYA],
    helperName: 'Walt Jensen',
  },
  { eventName: 'derby', item: 'Check-in table', cap: 2, claimants: [DANA, JORDAN] },
  {
    eventName: 'derby',
    item: 'Snacks',
    cap: 3,
    asksContribution: true,
    claimants: [OMAR],
    contributions: ['Orange slices'],
  },
  { ...PIT_CREW, startOffsetMinutes: -30, claimants: [CHRIS, OMAR] },
  { ...PIT_CREW, startOffsetMinutes: 30, claimants: [DANA] },
  { ...PIT_CREW, startOffsetMinutes: 90, claimants: [] },
  {
    eventName: 'campout',
    item: 'Breakfast crew',
    cap: 3,
    startOffsetMinutes: 21 * 60,
    minutes: 90,
    claimants: [DANA, OMAR],
  },
]

/** Each parent login keeps an unanswered event, so that Parent home shows the RSVP buttons. */
export async function createResponses(pack: DemoPack, events: DemoEvents): Promise<void> {
  await createRsvps(pack, events, 'packNight', [])
  await createRsvps(pack, events, 'derby', [JORDAN, ELENA])
  await createRsvps(pack, events, 'wolfMeeting', [PRIYA])
  await createRsvps(pack, events, 'tigerMeeting', [])
  await createRsvps(pack, events, 'campout', [JORDAN, PRIYA])
  await createSheets(pack, events)
}

async function createRsvps(
  pack: DemoPack,
  events: DemoEvents,
  eventName: EventName,
  excludedLogins: Login[],
): Promise<void> {
  const dens = EVENT_DENS[eventName] ?? []
  const requests = filterHouseholds(dens).map(async (household, index) => {
    const answer = ANSWER_CYCLE[index % ANSWER_CYCLE.length]
    if (answer && !excludedLogins.includes(household.adult)) {
      await saveOwnRsvp(pack.getMember(household.adult).http, events[eventName].id, {
        answer,
        adults: listAdults(household).length,
        scouts: dens.length > 0 ? 1 : Object.keys(household.densByScout).length,
        siblingCount: index % 4 === 3 ? 1 : 0,
        questionAnswer: events[eventName].question && index % 5 === 1 ? 'Vegetarian' : '',
      })
    }
  })
  await Promise.all(requests)
}

async function createSheets({ getMember }: DemoPack, events: DemoEvents): Promise<void> {
  for (const { claimants, contributions, eventName, helperName, ...values } of SHEETS) {
    const sheet = buildSheet({ ...values, eventId: events[eventName].id })
    await pushRecords(getMember(MARIA), [buildCreate('signupSheet', sheet)])
    for (const [index, login] of claimants.entries()) {
      await claimSpot(getMember(login).http, sheet.id, contributions?.[index])
    }
    if (helperName) {
      await writeInHelper(getMember(MARIA).http, sheet.id, { helperName, id: createUuid() })
    }
  }
}
