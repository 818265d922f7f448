import { act, fireEvent, screen } from '@testing-library/react-native'

import { buildEventOn } from '../../dev/seeding/packYear'
import { buildAwardItem, buildBlock, buildMeeting, buildScout } from '../../dev/seeding/records'
import { buildSheet } from '../../dev/seeding/responses'
import {
  getMemberKey,
  pushDens,
  pushRecords,
  TestApi,
  type TestLeader,
} from '../../dev/seeding/TestApi'
import { updateMemberPosition } from '../../src/api/members'
import { buildCreate } from '../../src/domain/records/changes'
import type { Event } from '../../src/generated/api'
import { startMeeting } from '../../src/redux/live/liveThunks'
import { selectMeeting } from '../../src/redux/meetings/meetingSelectors'
import { openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

const TODAY = '2027-01-12'
const PACK_NIGHT = { title: 'Winter Pack Night', type: 'pack_night' } as const
const CANCELED_DEN_MEETING = {
  canceledAt: '2026-12-01T12:00:00.000Z',
  type: 'den_meeting',
} as const

let api: TestApi
let leader: TestLeader
let wolfDenId: string

beforeEach(async () => {
  jest.setSystemTime(new Date(`${TODAY}T17:00Z`))
  api = new TestApi()
  leader = await api.createLeader()
  ;[wolfDenId] = await pushDens(leader, ['Wolf'])
})

async function pushMeeting(date: string, values: Partial<Event>) {
  const event = buildEventOn(date, values)
  const meeting = buildMeeting({ eventId: event.id })
  await pushRecords(leader, [
    buildCreate('event', event),
    buildCreate('meeting', meeting),
    buildCreate('block', buildBlock({ meetingId: meeting.id })),
  ])
  return meeting
}

function pushWolfMeeting(date: string) {
  return pushMeeting(date, { denIds: [wolfDenId], title: 'Wolf Knots', type: 'den_meeting' })
}

async function pushEventWithSheet(date: string, cap: number) {
  const event = buildEventOn(date)
  const sheet = buildSheet({ cap, eventId: event.id })
  await pushRecords(leader, [buildCreate('event', event), buildCreate('signupSheet', sheet)])
}

/** Pushes a pack night whose meeting has an award and no blocks. */
async function pushAwardMeeting(date: string, { canceledAt = null, given = false } = {}) {
  const event = buildEventOn(date, { ...PACK_NIGHT, canceledAt })
  const meeting = buildMeeting({ eventId: event.id })
  const scout = buildScout({ denId: wolfDenId })
  await pushRecords(leader, [
    buildCreate('event', event),
    buildCreate('meeting', meeting),
    buildCreate('scout', scout),
    buildCreate('awardItem', buildAwardItem({ given, meetingId: meeting.id, scoutId: scout.id })),
  ])
  return meeting
}

async function createWolfLeader(otherDenIds: string[] = []) {
  const coleader = await api.createColeader(leader)
  await updateMemberPosition(leader.http, getMemberKey(coleader), {
    ledDenIds: [wolfDenId, ...otherDenIds],
    title: '',
  })
  return coleader
}

async function openHome(member = leader) {
  return renderRoutes(await openMemberStore({ api, leader: member }, 'leader'), { name: 'Tabs' })
}

async function pressText(text: RegExp | string) {
  await fireEvent.press(screen.getByText(text))
  await act(() => jest.advanceTimersByTimeAsync(1000))
}

function listTitles() {
  return screen
    .getAllByText(/^(Winter Pack Night|Wolf Knots|Food Drive)$/)
    .map(({ props }) => props.children)
}

describe("the pack's leader", () => {
  test("sees the pack's next meeting and event, not an earlier den meeting", async () => {
    await pushWolfMeeting('2027-01-14')
    await pushMeeting('2027-01-19', PACK_NIGHT)
    await pushEventWithSheet('2027-01-23', 1)

    await openHome()

    expect(listTitles()).toEqual(['Winter Pack Night', 'Food Drive'])
  })

  test('plans an unplanned pack night in two taps', async () => {
    const event = buildEventOn('2027-01-19', PACK_NIGHT)
    await pushRecords(leader, [buildCreate('event', event)])
    const navigationRef = await openHome()

    await pressText('Make a plan')
    await pressText('Pack Night')

    expect(navigationRef.getCurrentRoute().name).toBe('MeetingEditor')
    expect(screen.getByText(event.title)).toBeOnTheScreen()
  })

  test('plans a pack night that holds only awards in two taps', async () => {
    const { id: meetingId } = await pushAwardMeeting('2027-01-19')
    const navigationRef = await openHome()

    await pressText('Make a plan')
    await pressText('Pack Night')

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'MeetingEditor',
      params: { meetingId },
    })
  })

  test("sees today's event above a later meeting", async () => {
    await pushMeeting('2027-01-19', PACK_NIGHT)
    await pushEventWithSheet(TODAY, 1)

    await openHome()

    expect(listTitles()).toEqual(['Food Drive', 'Winter Pack Night'])
  })

  test('sees a campout beside the plan within it', async () => {
    await pushMeeting('2027-01-16', { type: 'campout' })

    await openHome()

    expect(screen.getByText('Campout')).toBeOnTheScreen()
  })

  test("is reminded of a past pack night's unchecked awards", async () => {
    await pushAwardMeeting('2027-01-11')
    await openHome()

    await pressText('Wrap up Winter Pack Night')

    expect(screen.getByText('Mark 1 as given')).toBeOnTheScreen()
  })

  test("moves a canceled pack night's awards in two taps", async () => {
    await pushAwardMeeting(TODAY, { canceledAt: `${TODAY}T15:00:00.000Z` })
    await pushWolfMeeting('2027-01-14')
    await openHome()

    await pressText('Move the awards of Winter Pack Night')
    await pressText(/January.14/)

    expect(screen.getByRole('button', { name: /Award to give/ })).toHaveTextContent(/^1Award/)
  })

  test('is not reminded of a past pack night whose awards were given', async () => {
    await pushAwardMeeting('2027-01-11', { given: true })

    await openHome()

    expect(screen.queryByText('Wrap up Winter Pack Night')).toBeNull()
  })

  test.each([
    ['2027-01-19', 'Publish'],
    [TODAY, 'Start live'],
  ])('with a draft on %s is offered %s', async (date, expectedLabel) => {
    await pushMeeting(date, PACK_NIGHT)

    await openHome()

    expect(screen.getByText(/^(Publish|Start live)$/)).toHaveTextContent(expectedLabel)
  })

  test('sees the open spots of the next two weeks only', async () => {
    await pushEventWithSheet('2027-01-26', 3)
    await pushEventWithSheet('2027-01-27', 5)

    await openHome()

    expect(screen.getByRole('button', { name: /Open spots/ })).toHaveTextContent(/^3Open/)
  })
})

describe("a den's leader", () => {
  test("sees today's pack night above the den's later meeting", async () => {
    await pushMeeting(TODAY, PACK_NIGHT)
    await pushWolfMeeting('2027-01-14')

    await openHome(await createWolfLeader())

    expect(listTitles()).toEqual(['Winter Pack Night', 'Wolf Knots'])
  })

  test('sees a meeting of two of their dens once', async () => {
    const [bearDenId] = await pushDens(leader, ['Bear'])
    const denIds = [wolfDenId, bearDenId]
    await pushMeeting('2027-01-14', { denIds, title: 'Wolf Knots', type: 'den_meeting' })

    await openHome(await createWolfLeader([bearDenId]))

    expect(listTitles()).toEqual(['Wolf Knots'])
  })

  test('sees the canceled plan of one den whose next meeting is shared', async () => {
    const [bearDenId] = await pushDens(leader, ['Bear'])
    await pushMeeting('2027-01-13', { ...CANCELED_DEN_MEETING, denIds: [bearDenId] })
    await pushMeeting('2027-01-14', { denIds: [wolfDenId, bearDenId], type: 'den_meeting' })

    await openHome(await createWolfLeader([bearDenId]))

    expect(screen.getByText(/Jan\s13.*Canceled/)).toBeOnTheScreen()
  })

  test("whose only meeting was canceled is offered Plan my den's year", async () => {
    await pushMeeting('2026-12-10', { ...CANCELED_DEN_MEETING, denIds: [wolfDenId] })

    await openHome(await createWolfLeader())

    expect(screen.getByText("Plan my den's year")).toBeOnTheScreen()
  })

  test.each([
    ['2026-05-14', "Plan my den's year"],
    ['2026-12-10', "See what's left"],
  ])('whose last meeting was on %s is offered %s', async (date, expectedLabel) => {
    await pushWolfMeeting(date)

    await openHome(await createWolfLeader())

    expect(screen.getByText(/^(Plan my den's year|See what's left)$/)).toHaveTextContent(
      expectedLabel,
    )
  })

  test("is asked to admit only that den's families", async () => {
    await api.createParent(leader, 'Jordan Tate', { dens: ['Wolf'] })
    await api.createParent(leader, 'Mei Lin', { dens: ['Bear'] })

    await openHome(await createWolfLeader())

    expect(screen.getByText(/Jordan Tate|Mei Lin/)).toHaveTextContent('Jordan Tate (Wolf)')
  })

  test("is not shown the open spots of the pack's events", async () => {
    await pushEventWithSheet('2027-01-16', 3)

    await openHome(await createWolfLeader())

    expect(screen.queryByText('Open spots')).toBeNull()
  })
})

describe('the morning after a timer was left running', () => {
  beforeEach(async () => {
    const { id } = await pushMeeting(TODAY, PACK_NIGHT)
    const store = await openMemberStore({ api, leader }, 'leader')
    store.dispatch(startMeeting(selectMeeting(store.getState(), id), { isPractice: false }))
    jest.setSystemTime(new Date('2027-01-13T14:00Z'))
    await renderRoutes(store, { name: 'Tabs' })
  })

  test('Home does not call the meeting live', () => {
    expect(screen.queryByText(/Live now|Back to live/)).toBeNull()
  })

  test('its task asks when the meeting ended', async () => {
    await pressText('Finish Winter Pack Night')

    expect(screen.getByText('When did the meeting end?')).toBeOnTheScreen()
  })
})

test.each([
  ['17:00', TODAY, 'Cancel today'],
  ['19:00', '2027-01-13', 'Cancel tomorrow'],
])(
  "at %s, the calendar's list with an event on %s offers %s",
  async (time, date, expectedLabel) => {
    await pushMeeting(date, PACK_NIGHT)
    jest.setSystemTime(new Date(`${TODAY}T${time}-06:00`))
    const store = await openMemberStore({ api, leader }, 'leader')

    await renderRoutes(store, {
      name: 'Tabs',
      params: { params: { view: 'list' }, screen: 'Calendar' },
    })

    expect(screen.queryByText('Today and next')).toBeNull()
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen()
  },
)
