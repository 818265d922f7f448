import { fireEvent, screen } from '@testing-library/react-native'

import { buildDen } from '../../dev/seeding/dens'
import { buildEvent, getDateFromToday } from '../../dev/seeding/records'
import { getMemberKey, PACK_INPUT, pushRecords } from '../../dev/seeding/TestApi'
import { updateHouseholdDens, updateMemberPosition } from '../../src/api/members'
import { listMemberships } from '../../src/api/packs'
import { buildCreate } from '../../src/domain/records/changes'
import { convertToTimestamp } from '../../src/domain/time/localTime'
import { selectDefaultCalendarFilter } from '../../src/redux/calendar/calendarSelectors'
import { setInitialLedDens } from '../../src/redux/members/memberThunks'
import { createPackFixture, openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

/** The leader leads only a den that ended yesterday, and the parent's scout was in it. */
async function createPackWithEndedDen() {
  const pack = await createPackFixture()
  const { leader, parent } = pack
  const den = {
    ...buildDen('Webelos', leader.membership.pack),
    crossedOverOn: getDateFromToday(-1),
  }
  await pushRecords(leader, [buildCreate('den', den)])
  await updateMemberPosition(leader.http, getMemberKey(leader), { ledDenIds: [den.id], title: '' })
  await updateHouseholdDens(leader.http, getMemberKey(parent), [{ denId: den.id, scoutCount: 1 }])
  return { ...pack, endedDenId: den.id }
}

describe('the leader of an ended den', () => {
  test('is labeled by role in chat', async () => {
    const pack = await createPackWithEndedDen()
    const store = await openMemberStore(pack, 'parent')

    await renderRoutes(store, { name: 'Channel', params: { channelId: pack.channelId } })

    expect(screen.getByText(/Leader/)).toBeOnTheScreen()
  })

  test.each([
    ['leader', 'MemberSearch'],
    ['parent', 'ContactPicker'],
  ] as const)('is no den leader to a %s on %s', async (role, name) => {
    const pack = await createPackWithEndedDen()

    await renderRoutes(await openMemberStore(pack, role), { name, params: { packId: pack.packId } })

    expect(screen.getByText(/Maria Lopez/)).toBeOnTheScreen()
    expect(screen.queryAllByText(/den.* leader/i)).toEqual([])
  })

  test('starts with an unfiltered calendar', async () => {
    const store = await openMemberStore(await createPackWithEndedDen(), 'leader')

    expect(selectDefaultCalendarFilter(store.getState(), getDateFromToday(0)).denIds).toEqual([])
  })

  test("starts with all of a day's events checked for cancellation", async () => {
    const pack = await createPackWithEndedDen()
    const [start, end] = ['18:00', '19:00'].map((time) =>
      convertToTimestamp(getDateFromToday(1), time, PACK_INPUT.timeZone),
    )
    await pushRecords(pack.leader, [
      buildCreate('event', buildEvent({ end, start, title: 'Sledding' })),
    ])
    await renderRoutes(await openMemberStore(pack, 'leader'), { name: 'CancelDay' })

    await fireEvent.press(screen.getByText('Tomorrow'))

    expect(screen.getByRole('checkbox', { name: /Sledding/ })).toBeChecked()
  })

  test('leads the next den that they plan, and stays assigned to the ended one', async () => {
    const pack = await createPackWithEndedDen()
    const store = await openMemberStore(pack, 'leader')

    await store.dispatch(setInitialLedDens(pack.packId, [pack.den.id]))

    expect(await listMemberships(pack.leader.http)).toMatchObject([
      { ledDenIds: [pack.endedDenId, pack.den.id] },
    ])
  })
})
