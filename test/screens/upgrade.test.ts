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
const ANNOUNCEMENTS_ID = '0fede993-87c1-4f4d-80ec-aecfbd7094cb'
const GROUP_ID = '857abdaa-5407-4140-9b51-247d5232af63'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'], now: new Date(demoExport.exportedAt) })

test.each([
  ['parent', 'Tabs', { screen: 'ParentHome' }, /Pinewood Derby/],
  ['parent', 'EventDetail', { eventId }, /Camp Alder/],
  ['parent', 'PublishedPlan', { meetingId }, /Wolves: Bridges/],
  ['parent', 'Tabs', { screen: 'Calendar' }, /Pack Night/],
  ['parent', 'Tabs', { screen: 'Chat' }, /Coffee is on me/],
  ['parent', 'Channel', { channelId: ANNOUNCEMENTS_ID }, /use door 4/],
  ['parent', 'Channel', { channelId: GROUP_ID }, /We will be late/],
  ['parent', 'Notifications', undefined, /New plan: Rocket Night/],
  ['leader', 'Channel', { channelId: ANNOUNCEMENTS_ID }, /use door 4/],
  ['leader', 'EventDetail', { eventId }, /Camp Alder/],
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
