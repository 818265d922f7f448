import { screen } from '@testing-library/react-native'

import type { ExactAlarmService } from '../../src/global/services/Services'
import { startMeeting } from '../../src/redux/live/liveThunks'
import { selectMeeting } from '../../src/redux/meetings/meetingSelectors'
import { createPackFixture, openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

const exactAlarms: ExactAlarmService = {
  async requestPermission(confirmRationale) {
    await confirmRationale()
  },
}

test('requests exact alarms during a live meeting', async () => {
  const pack = await createPackFixture()
  const store = await openMemberStore(pack, 'leader', { exactAlarms })
  store.dispatch(startMeeting(selectMeeting(store.getState(), pack.meeting.id)))

  await renderRoutes(store, { name: 'LiveMeeting' })

  expect(screen.getByText('Keep cues on time')).toBeOnTheScreen()
})

test('does not request exact alarms before a meeting starts', async () => {
  const store = await openMemberStore(await createPackFixture(), 'leader', { exactAlarms })

  await renderRoutes(store, { name: 'Tabs' })

  expect(screen.queryByText('Keep cues on time')).toBeNull()
})
