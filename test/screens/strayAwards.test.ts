import { fireEvent, screen } from '@testing-library/react-native'

import { buildAwardItem, buildMeeting } from '../../dev/seeding/records'
import { pushRecords } from '../../dev/seeding/TestApi'
import { buildCreate } from '../../src/domain/records/changes'
import { createPackFixture, openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

test('moving the awards out of the open meeting shows the plan', async () => {
  const pack = await createPackFixture()
  const meeting = buildMeeting({ eventId: pack.meeting.eventId })
  const award = buildAwardItem({
    award: 'Top Seller',
    meetingId: meeting.id,
    scoutId: pack.scout.id,
  })
  await pushRecords(pack.leader, [buildCreate('meeting', meeting), buildCreate('awardItem', award)])
  const store = await openMemberStore(pack, 'leader')
  await renderRoutes(store, { name: 'MeetingEditor', params: { meetingId: meeting.id } })

  await fireEvent.press(screen.getByText('Move it'))

  expect(screen.getByText('Knot Relay')).toBeOnTheScreen()
})
