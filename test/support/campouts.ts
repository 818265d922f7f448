import { buildEvent, getDateFromToday } from '../../dev/seeding/records'
import { createCampoutRecord } from '../../src/domain/campouts/campout'
import { createGearRecords, listStarterGear } from '../../src/domain/campouts/gear'
import { getEventTrip } from '../../src/domain/campouts/trip'
import { buildCreate } from '../../src/domain/records/changes'
import type { Event } from '../../src/generated/api'

const ASSIGNEES = ['Maria', '', 'Chris', 'Dana', 'Maria', 'Priya', 'Jordan']

/** An overnight event with a tour plan and `gearCount` items, of which every third is packed. */
export function buildTrip(gearCount: number, eventValues: Partial<Event> = {}) {
  const event = buildEvent({
    type: 'campout',
    title: 'Winter Cabin Trip',
    location: 'Camp Alder, 410 Ridge Road',
    end: `${getDateFromToday(8)}T17:00:00.000Z`,
    ...eventValues,
  })
  const campout = {
    ...createCampoutRecord(event.id),
    drivers: ['Maria Lopez', 'Chris Okafor'],
    emergencyContactRole: 'Committee chair',
  }
  const starterGear = listStarterGear('tent')
  const drafts = Array.from({ length: gearCount }, (_value, index) => ({
    assignee: ASSIGNEES[index % ASSIGNEES.length]!,
    name: starterGear[index]?.name ?? `Supply bin ${index + 1}`,
  }))
  const gear = createGearRecords(event.id, drafts, []).map((item) => ({
    ...item,
    packed: item.order % 3 === 2,
  }))
  return { campout, event, eventTrip: getEventTrip(event, 'America/Chicago'), gear }
}

export function buildTripChanges({ campout, event, gear }: ReturnType<typeof buildTrip>) {
  return [
    buildCreate('event', event),
    buildCreate('campout', campout),
    ...gear.map((item) => buildCreate('gearItem', item)),
  ]
}
