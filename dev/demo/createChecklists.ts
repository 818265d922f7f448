import { getPackResponses, saveHouseholdRsvp } from '../../src/api/responses'
import { createChecklist } from '../seeding/checklists'
import { createUnregisteredHousehold } from '../seeding/households'
import { buildRsvpValues } from '../seeding/responses'
import type { DemoEvents } from './buildEvents'
import type { DemoPack } from './DemoPack'
import { MARIA } from './households'

/** Adds a family without the app, and checklists for the campout and for the pack. */
export async function createChecklists({ getMember }: DemoPack, events: DemoEvents): Promise<void> {
  const leader = getMember(MARIA)
  const eventId = events.campout.id
  const { householdId } = await createUnregisteredHousehold(leader, {
    dens: ['Bear'],
    language: 'es',
    phoneNumber: '(612) 555-0142',
  })
  await saveHouseholdRsvp(leader.http, eventId, householdId, buildRsvpValues({ scouts: 1 }))
  const { households } = (await getPackResponses(leader.http, leader.packId))!.responses

  function listIdsExcept(...names: string[]): string[] {
    return households
      .filter(({ memberNames }) => !memberNames.some((name) => names.includes(name)))
      .map(({ id }) => id)
  }

  await createChecklist(leader, { eventId }, [
    {
      name: 'Fee',
      familyLabel: 'Camp fee',
      checkedHouseholdIds: listIdsExcept('Dana Wu', 'Priya Nair', 'Raj Mehta'),
    },
    {
      name: 'Form',
      familyLabel: 'Paper health form',
      checkedHouseholdIds: listIdsExcept('Beth Collins', 'Dana Wu', 'Jordan Tate', 'Priya Nair'),
    },
    { name: 'Arrived', isForFamilies: false },
  ])
  await createChecklist(leader, { title: 'Dues and forms' }, [
    {
      name: 'Dues',
      familyLabel: 'Pack dues',
      checkedHouseholdIds: listIdsExcept('Greg Novak', 'Jordan Tate', 'Priya Nair'),
    },
    { name: 'Registered', isForFamilies: false, checkedHouseholdIds: listIdsExcept('Mei Lin') },
  ])
}
