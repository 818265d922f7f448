import { v4 as createUuid } from 'uuid'

import { createFakeApi } from '../../dev/fakeApi/createFakeApi'
import { buildBlocks, buildMeeting } from '../../dev/seeding/records'
import { buildCreate } from '../../src/domain/records/changes'
import { signIn } from '../../src/redux/account/sessionThunks'
import { saveChanges } from '../../src/redux/planning/planningThunks'
import { welcomeCompleted } from '../../src/redux/settings/settingsSlice'
import { interceptRequests } from '../support/interceptRequests'
import { createTestServices } from '../support/testServices'
import { openTestStore } from '../support/testStore'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

test.each([true, false])(
  'a summary uses the server only when signed in (%s)',
  async (isSignedIn) => {
    const connection = createFakeApi()
    const { httpAdapter, interceptor } = interceptRequests(connection)
    const store = await openTestStore(createTestServices({ ...connection, httpAdapter }))
    await store.dispatch(isSignedIn ? signIn('google') : welcomeCompleted())
    const meeting = buildMeeting({ completedAt: '2027-01-19T20:00:00.000Z' })
    const [block] = buildBlocks(meeting, [{ libraryItemId: createUuid() }])
    store.dispatch(saveChanges([buildCreate('meeting', meeting), buildCreate('block', block)]))
    await jest.advanceTimersByTimeAsync(5000)
    interceptor.requestedUrls = []

    await renderRoutes(store, { name: 'MeetingSummary', params: { meetingId: meeting.id } })

    expect(interceptor.requestedUrls.length > 0).toBe(isSignedIn)
  },
)
