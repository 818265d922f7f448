import { screen } from '@testing-library/react-native'

import { buildBlocks, buildMeeting } from '../../dev/seeding/records'
import { buildCreate } from '../../src/domain/records/changes'
import { saveChanges } from '../../src/redux/planning/planningThunks'
import { welcomeCompleted } from '../../src/redux/settings/settingsSlice'
import { openTestStore } from '../support/testStore'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

async function openEditor(blockValues) {
  const store = await openTestStore()
  const meeting = buildMeeting({ date: '2027-10-09', startTime: '23:30' })
  const blockCreates = buildBlocks(meeting, blockValues).map((block) => buildCreate('block', block))
  store.dispatch(welcomeCompleted())
  store.dispatch(saveChanges([buildCreate('meeting', meeting), ...blockCreates]))
  await renderRoutes(store, { name: 'MeetingEditor', params: { meetingId: meeting.id } })
}

test('a plan without blocks shows no end time', async () => {
  await openEditor([])

  expect(screen.getByText('No blocks yet')).toBeOnTheScreen()
  expect(screen.queryByText(/^Ends/)).toBeNull()
})

test('a plan that ends after midnight names the day', async () => {
  await openEditor([{ minutes: 60 }])

  expect(screen.getByText('Ends Sunday 12:30 AM')).toBeOnTheScreen()
})
