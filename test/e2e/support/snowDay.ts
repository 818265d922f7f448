import type { Page } from '@playwright/test'

import { createUnregisteredHousehold } from '../../../dev/seeding/households'
import { getDateFromToday } from '../../../dev/seeding/records'
import { buildRsvpValues } from '../../../dev/seeding/responses'
import { pushDens, type TestApi } from '../../../dev/seeding/TestApi'
import { saveOwnRsvp } from '../../../src/api/responses'
import { pushEvent } from '../../support/notifications'
import { signInFromWelcome } from './actions'

export const SNOW_REASON = 'The school is closed for snow. Stay warm!'

/**
 * Signs a leader in on the morning of a day with two events. For the server that day is still
 * ahead, so neither event has ended at the hour when the test runs.
 */
export async function openSnowDay(api: TestApi, page: Page) {
  const date = getDateFromToday(2)
  const buildTimes = (hour: number) => ({
    start: `${date}T${hour}:00:00.000Z`,
    end: `${date}T${hour}:50:00.000Z`,
  })
  const leader = await api.createLeader()
  const denIds = await pushDens(leader, ['Wolf'])
  const wolfParent = await api.createParent(leader, 'Beth Collins', { dens: ['Wolf'] })
  const bearParent = await api.createParent(leader, 'Greg Novak', { dens: ['Bear'] })
  await createUnregisteredHousehold(leader, {
    dens: ['Wolf'],
    language: 'es',
    phoneNumber: '612-555-0142',
  })
  await pushEvent(leader, {
    ...buildTimes(22),
    denIds,
    location: 'Room 12',
    title: 'Wolf Den Meeting',
    type: 'den_meeting',
  })
  const packNight = await pushEvent(leader, {
    ...buildTimes(23),
    location: 'School gym',
    title: 'Pack Night',
    type: 'pack_night',
  })
  await saveOwnRsvp(bearParent.http, packNight.id, buildRsvpValues())
  await page.clock.install({ time: `${date}T14:00:00.000Z` })
  await signInFromWelcome(page, leader)
  return { bearParent, leader, packNight, wolfParent }
}
