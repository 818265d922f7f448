import { screen } from '@testing-library/react-native'

import demoExport from '../fixtures/demo-v1/export.json'
import leaderPhone from '../fixtures/demo-v1/leader-phone.json'
import parentPhone from '../fixtures/demo-v1/parent-phone.json'
import { createStoredStateServices } from '../support/storedState'
import { openTestStore } from '../support/testStore'
import { renderRoutes } from './renderRoutes'

const PHONES = { leader: leaderPhone, parent: parentPhone }
const { event: events, meeting: meetings } = demoExport.packs[0].records
const eventId = events.find(({ title }) => title === 'Cabin Weekend').id
const meetingId = meetings.find(({ title }) => title === 'Wolves: Bridges').id

jest.useFakeTimers({ doNotFake: ['queueMicrotask'], now: new Date(demoExport.exportedAt) })

test.each([
  ['parent', 'Tabs', { screen: 'ParentHome' }, /Pinewood Derby/],
  ['parent', 'EventDetail', { eventId }, /Camp Alder/],
  ['parent', 'PublishedPlan', { meetingId }, /Wolves: Bridges/],
  ['leader', 'Tabs', { screen: 'LeaderHome' }, /January Pack Night/],
  ['leader', 'Tabs', { screen: 'Pack' }, /Maple Grove/],
  ['leader', 'EventReplies', { eventId }, /Andre Dubois/],
  ['leader', 'LiveMeeting', { meetingId }, /Guess the jar/],
  ['leader', 'SyncFailures', undefined, /Bring rope/],
])("an upgraded %s's %s %j shows %s with no signal", async (role, name, params, expectedText) => {
  const store = await openTestStore(createStoredStateServices(PHONES[role]))

  await renderRoutes(store, { name, params })

  expect(screen.getAllByText(expectedText)).not.toHaveLength(0)
})
