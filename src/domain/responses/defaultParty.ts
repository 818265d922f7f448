import type { Event, FamilyRsvp } from '../../generated/api'
import { convertToLocalTimes } from '../calendar/eventTimes'
import { sumBy } from '../collections'
import { type DenDirectory, findDen } from '../dens/denDirectory'
import type { HouseholdDens } from '../dens/householdDens'
import { MAX_PARTY_COUNT } from '../limits'
import { countPeople, type Party } from './rsvp'

type PartyEvent = Pick<Event, 'denIds' | 'end' | 'id' | 'isAllDay' | 'start' | 'type'>

export type PartySource = {
  dens: HouseholdDens
  directory: DenDirectory
  events: readonly PartyEvent[]
  /** The household's answers, oldest first. */
  rsvps: readonly FamilyRsvp[]
  timeZone: string
}

const FIRST_PARTY: Party = { adults: 1, scouts: 1, siblingCount: 0 }

/**
 * The counts that a new answer starts from: those of a "yes" or "maybe" to this event, or else the
 * household's scouts in the event's dens, with its last adults and siblings for the event's type.
 */
export function getDefaultParty(eventId: string, source: PartySource): Party {
  const event = source.events.find(({ id }) => id === eventId)
  const ownRsvp = source.rsvps.find((rsvp) => rsvp.eventId === eventId && rsvp.answer !== 'no')
  if (ownRsvp || !event) {
    return ownRsvp ?? FIRST_PARTY
  }
  const { adults, scouts, siblingCount } = findLastParty(eventId, source) ?? FIRST_PARTY
  const party = { adults, scouts: countEventScouts(event, source) ?? scouts, siblingCount }
  return countPeople(party) > 0 ? party : { ...party, adults: 1 }
}

/** The counts of the household's latest "yes" or "maybe" to an event of the same type. */
export function findLastParty(eventId: string, { events, rsvps }: PartySource): Party | undefined {
  const typesByEventId = new Map(events.map(({ id, type }) => [id, type]))
  return rsvps
    .filter(({ answer }) => answer !== 'no')
    .filter((rsvp) => typesByEventId.get(rsvp.eventId) === typesByEventId.get(eventId))
    .at(-1)
}

/** Undefined if the household has not chosen its dens. */
function countEventScouts(event: PartyEvent, source: PartySource): number | undefined {
  const { dens, directory, timeZone } = source
  if (!dens) {
    return undefined
  }
  const { startDate } = convertToLocalTimes(event, timeZone)
  const eventDens = dens.filter(({ denId }) =>
    event.denIds.length > 0
      ? event.denIds.includes(denId)
      : findDen(directory, denId, startDate)?.status !== 'ended',
  )
  const scoutCount = sumBy(eventDens, (den) => den.scoutCount)
  return Math.min(scoutCount, MAX_PARTY_COUNT)
}
