import type { Page } from '@playwright/test'
import { v4 as createUuid } from 'uuid'

import { buildEvent, getDateFromToday } from '../../../dev/seeding/records'
import { pushRecords, type TestApi } from '../../../dev/seeding/TestApi'
import { buildCreate } from '../../../src/domain/records/changes'
import type { Event } from '../../../src/generated/api'
import { getField, signInFromWelcome, tapButton, tapTab } from './actions'

export function getMessageField(page: Page) {
  return getField(page, /^Your message/)
}

export async function openDrafts(page: Page) {
  await tapTab(page, 'More')
  await tapButton(page, /^Drafts/)
}

export function buildEventInDays(dayCount: number, values: Partial<Event>) {
  const date = getDateFromToday(dayCount)
  return buildEvent({ start: `${date}T15:00:00.000Z`, end: `${date}T18:00:00.000Z`, ...values })
}

/** Opens Drafts as the leader of a pack with a derby, a later campout and `extraEvents`. */
export async function openPackDrafts(api: TestApi, page: Page, extraEvents: Event[] = []) {
  const leader = await api.createLeader()
  const derby = buildEventInDays(7, {
    familyDetails: 'Cars weigh in at the door.',
    location: 'School gym',
    notes: 'Door code 4411',
  })
  const campout = buildEventInDays(14, {
    end: `${getDateFromToday(16)}T17:00:00.000Z`,
    location: 'Camp Alder',
    title: 'Winter Cabin Trip',
    type: 'campout',
  })
  await pushRecords(leader, [
    ...[derby, campout, ...extraEvents].map((event) => buildCreate('event', event)),
    buildCreate('signupSheet', {
      id: createUuid(),
      eventId: derby.id,
      item: 'Track setup',
      cap: 3,
    }),
  ])
  await signInFromWelcome(page, leader)
  await page.getByText(derby.title).first().waitFor()
  await openDrafts(page)
  return leader
}
