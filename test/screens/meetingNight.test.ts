import { act, fireEvent, screen } from '@testing-library/react-native'

import { buildEventOn } from '../../dev/seeding/packYear'
import { buildMeeting } from '../../dev/seeding/records'
import { buildFinishedRun, buildRun } from '../../dev/seeding/runs'
import { pushRecords } from '../../dev/seeding/TestApi'
import { TAB_ROLE } from '../../src/components/kit/tabRoles'
import { buildCreate, buildUpdate } from '../../src/domain/records/changes'
import { MINUTE_MS } from '../../src/domain/time/localTime'
import { selectAwardProgress, selectMeetingAwards } from '../../src/redux/awards/awardSelectors'
import { selectFinishedRun } from '../../src/redux/live/liveSelectors'
import { saveAsTemplate } from '../../src/redux/meetings/templateThunks'
import { selectRecord, selectRecords } from '../../src/redux/planning/planningSelectors'
import { editFailed } from '../../src/redux/planning/planningSlice'
import { saveChanges } from '../../src/redux/planning/planningThunks'
import { welcomeCompleted } from '../../src/redux/settings/settingsSlice'
import { buildAwardNightChanges } from '../support/awardNight'
import {
  BLOCKS,
  enterNextBlockAt,
  MEETING,
  PLAN_CHANGES,
  runWholeMeeting,
  setClock,
  startMeetingAt,
} from '../support/meetingNight'
import { mockFontScale } from '../support/mockFontScale'
import { createTestServices } from '../support/testServices'
import { openTestStore } from '../support/testStore'
import { createPackFixture, openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

const NEXT_MEETING = buildMeeting({ date: '2027-02-16', title: 'Blue and Gold' })
let playSound, store, tapCount

beforeEach(async () => {
  mockFontScale(1)
  setClock('18:30')
  const services = createTestServices()
  playSound = jest.spyOn(services.cues, 'playSound')
  store = await openTestStore(services)
  store.dispatch(welcomeCompleted())
  store.dispatch(saveChanges(PLAN_CHANGES))
  tapCount = 0
})

function openScreen(name, params = {}) {
  return renderRoutes(store, { name, params: { meetingId: MEETING.id, ...params } })
}

async function tapElement(element) {
  tapCount += 1
  await fireEvent.press(element)
  await act(() => jest.advanceTimersByTimeAsync(0))
}

async function tapTab(name) {
  await tapElement(screen.getByRole(TAB_ROLE, { name }))
}

async function tapButtons(...names) {
  for (const name of names) {
    await tapElement(screen.getByRole('button', { name }))
  }
}

describe('the live view', () => {
  test.each(['Timer', 'Script', /^Awards/])(
    'mode %s has the countdown and the next block',
    async (mode) => {
      store.dispatch(saveChanges(buildAwardNightChanges(MEETING.id)))
      startMeetingAt(store, '18:30')
      await openScreen('LiveMeeting')

      await tapTab(mode)

      expect(screen.getByRole('timer')).toHaveTextContent(/9:59/)
      expect(screen.getByText('Flags')).toBeOnTheScreen()
    },
  )

  test('saves nothing while the timer ticks and its cues fire', async () => {
    startMeetingAt(store, '18:30')
    await jest.advanceTimersByTimeAsync(9 * MINUTE_MS - 3000)
    await openScreen('LiveMeeting')
    const stateBefore = store.getState()

    await act(() => jest.advanceTimersByTimeAsync(5000))

    expect(playSound).toHaveBeenCalledWith('oneMinute')
    expect(store.getState()).toBe(stateBefore)
  })

  test('Resume after Finish returns to the same block', async () => {
    startMeetingAt(store, '18:30')
    enterNextBlockAt(store, '18:40', '18:50')
    await openScreen('LiveMeeting')

    await tapButtons('All blocks', 'Finish meeting', 'Resume')

    expect(screen.getByText('Block 3 of 6')).toBeOnTheScreen()
  })
})

test('Start live offers the real start while a practice is still running', async () => {
  startMeetingAt(store, '17:00', { isPractice: true })
  enterNextBlockAt(store, '17:05')
  setClock('18:30')
  await openScreen('MeetingEditor')

  await tapButtons('Start live', /^Start the meeting now/)

  expect(screen.getByText('Block 1 of 6')).toBeOnTheScreen()
})

describe('a timer that is left until morning', () => {
  beforeEach(async () => {
    startMeetingAt(store, '18:36')
    setClock('08:00', '2027-01-20')
    await openScreen('LiveMeeting')
  })

  test('asks when the meeting ended, and proposes the likely end', async () => {
    expect(screen.getByText('When did the meeting end?')).toBeOnTheScreen()

    await tapButtons('Finish meeting')

    expect(screen.getByText('Ended 6 min late')).toBeOnTheScreen()
  })

  test('asks again on Finish', async () => {
    await tapButtons("It's still going", 'All blocks', 'Finish meeting')

    expect(screen.getByText('When did the meeting end?')).toBeOnTheScreen()
  })
})

describe('following a runner whose clock is 3 minutes ahead', () => {
  beforeEach(async () => {
    const run = { ...buildRun(BLOCKS, new Date().toISOString()), clockOffsetMs: -3 * MINUTE_MS }
    store.dispatch(saveChanges([buildCreate('meetingRun', run)]))
    await openScreen('LiveMeeting')
  })

  test("shows the runner's countdown", () => {
    expect(screen.getByRole('timer')).toHaveTextContent(/6:59/)
  })

  test('shows the age of the last update', () => {
    expect(screen.getByText('Updated 3 min ago')).toBeOnTheScreen()
  })

  test('plays no cue', async () => {
    await act(() => jest.advanceTimersByTimeAsync(10 * MINUTE_MS))

    expect(playSound).not.toHaveBeenCalled()
  })

  test('takes over only after a confirmation', async () => {
    await tapButtons('Take over', 'Cancel')
    expect(screen.queryByText('Next')).toBeNull()

    await tapButtons('Take over', 'Run it on this phone')

    expect(screen.getByText('Next')).toBeOnTheScreen()
  })
})

describe('the summary', () => {
  test('keeps its times through Mark as not done and Mark as done', async () => {
    runWholeMeeting(store)
    setClock('09:00', '2027-01-20')
    await openScreen('MeetingEditor')

    await tapButtons('More actions', 'Mark as not done', 'More actions', 'Mark as done')

    expect(screen.getByText(/6:36\W+7:40\sPM/)).toBeOnTheScreen()
  })

  test('has no times after Mark as done without a run', async () => {
    await openScreen('MeetingEditor')

    await tapButtons('More actions', 'Mark as done')

    expect(screen.getByText('Meeting done')).toBeOnTheScreen()
    expect(screen.queryByText(/\d:\d\d/)).toBeNull()
  })

  test('can be corrected', async () => {
    runWholeMeeting(store)
    await openScreen('MeetingSummary')

    await tapButtons('Correct the times')
    await fireEvent.changeText(screen.getByLabelText('Minutes for Skit'), '0')
    await tapButtons('Save')

    expect(screen.getByText('5 of 6')).toBeOnTheScreen()
  })
})

test('the card for two runs shows the times and blocks of each', async () => {
  runWholeMeeting(store)
  const otherRun = buildFinishedRun(BLOCKS.slice(0, 1), '2027-01-20T00:30:00.000Z')
  const change = buildUpdate(
    'meetingRun',
    selectFinishedRun(store.getState(), MEETING.id),
    otherRun,
  )
  const packId = store.getState().settings.localProfile.id
  store.dispatch(
    editFailed({ failedChanges: [{ change, label: '', reason: 'field_conflict' }], packId }),
  )

  await openScreen('SyncFailures')

  expect(screen.getByText(/6:30 PM.*6:39 PM.*1 of 1 run · Gather \(9 min\)/s)).toBeOnTheScreen()
  expect(screen.getByText(/6:36 PM.*7:40 PM.*6 of 6 run/s)).toBeOnTheScreen()
})

test('the card for a plan that two leaders moved shows the date of each event', async () => {
  const [savedEvent, ownEvent] = [buildEventOn('2027-02-11'), buildEventOn('2027-04-22')]
  const meeting = buildMeeting({ eventId: savedEvent.id })
  store.dispatch(
    saveChanges([
      buildCreate('event', savedEvent),
      buildCreate('event', ownEvent),
      buildCreate('meeting', meeting),
    ]),
  )
  const change = buildUpdate('meeting', meeting, { eventId: ownEvent.id })
  const packId = store.getState().settings.localProfile.id
  store.dispatch(
    editFailed({ failedChanges: [{ change, label: '', reason: 'field_conflict' }], packId }),
  )

  await openScreen('SyncFailures')

  expect(screen.getByText(/^Event: .*Feb.11/)).toBeOnTheScreen()
  expect(screen.getByText(/^Event: .*Apr.22/)).toBeOnTheScreen()
})

describe('80 awards for 30 scouts', () => {
  beforeEach(() => {
    store.dispatch(
      saveChanges([...buildAwardNightChanges(MEETING.id), buildCreate('meeting', NEXT_MEETING)]),
    )
  })

  async function openLiveAwards(options = {}) {
    startMeetingAt(store, '18:30', options)
    await openScreen('LiveMeeting')
    await tapTab(/^Awards/)
  }

  function listMovedAwards() {
    return selectMeetingAwards(store.getState(), NEXT_MEETING.id)
  }

  test('are handed out, scout by scout, in at most 40 taps', async () => {
    await openLiveAwards()

    for (const den of screen.getAllByRole('radio')) {
      await tapElement(den)
      for (const scout of screen.getAllByRole('checkbox')) {
        await tapElement(scout)
      }
    }

    expect(selectAwardProgress(store.getState(), MEETING.id).givenCount).toBe(80)
    expect(tapCount).toBeLessThanOrEqual(40)
  })

  test('are not given by a checkmark in practice', async () => {
    await openLiveAwards({ isPractice: true })

    await tapButtons('Check all, Lion')

    expect(screen.getByText('Awards · 15 of 80')).toBeOnTheScreen()
    expect(selectAwardProgress(store.getState(), MEETING.id).givenCount).toBe(0)
  })

  test("Away moves a scout's awards, and names the target's date", async () => {
    await openLiveAwards()

    await tapButtons('Away, Ben A.')

    expect(screen.getAllByText('Moved 3 awards to Blue and Gold on Feb 16')[0]).toBeOnTheScreen()
    expect(listMovedAwards()).toHaveLength(3)
  })

  test('Undo reverts both the move and the absence', async () => {
    await openLiveAwards()
    await tapButtons('Away, Ben A.')

    await fireEvent.press(screen.getAllByText('Undo')[0])

    expect(listMovedAwards()).toEqual([])
    expect(selectRecord(store.getState(), 'meeting', MEETING.id).absentScoutIds).toEqual([])
  })

  test('Check all omits a scout who is away and has no later meeting', async () => {
    store.dispatch(saveChanges([buildUpdate('meeting', NEXT_MEETING, { date: '2026-12-15' })]))
    await openLiveAwards()

    await tapButtons('Away, Ben A.', 'Check all, Lion')

    expect(screen.getByText('Awards · 12 of 80')).toBeOnTheScreen()
  })

  test('their tab omits the count with large text', async () => {
    mockFontScale(2)

    await openLiveAwards()

    expect(screen.getByRole(TAB_ROLE, { name: 'Awards' })).toBeOnTheScreen()
  })

  test('a single award can be moved in the editor', async () => {
    await openScreen('MeetingEditor', { initialTab: 'awards' })

    await tapButtons('Each award for Ben A.', 'Move Race Time', /Tuesday, February 16/)

    expect(listMovedAwards()).toMatchObject([{ award: 'Race Time' }])
  })
})

describe('a block in the editor', () => {
  beforeEach(() => openScreen('MeetingEditor'))

  test('opens for reading', async () => {
    await tapButtons(/^Flags/)

    expect(screen.getByText('Please stand.')).toBeOnTheScreen()
  })

  test('opens its form if it has no script', async () => {
    await tapButtons(/^Gather/)

    expect(screen.getByText('Edit block')).toBeOnTheScreen()
  })

  test('keeps its order and presenter when it is swapped', async () => {
    await act(() =>
      store.dispatch(saveChanges([buildUpdate('block', BLOCKS[3], { notes: 'Run.' })])),
    )

    await tapButtons(/^Relay/, 'Swap')
    await fireEvent.changeText(screen.getByLabelText(/^Search/), 'Snowball Relay')
    await tapButtons(/^Snowball Relay/)

    expect(selectRecord(store.getState(), 'block', BLOCKS[3].id)).toMatchObject({
      order: 3,
      presenter: 'Dana',
      title: 'Snowball Relay',
    })
  })
})

describe('a template', () => {
  async function saveTemplateAs(title, buttonName) {
    await openScreen('MeetingEditor')
    await tapButtons('More actions', 'Save as template')
    await fireEvent.changeText(screen.getByLabelText('Template name'), title)
    await tapButtons(buttonName)
  }

  test('is saved under its own name', async () => {
    await saveTemplateAs('Winter Night', 'Save template')

    expect(selectRecords(store.getState(), 'template')).toMatchObject([{ title: 'Winter Night' }])
  })

  test('is updated by saving under its name', async () => {
    store.dispatch(saveAsTemplate(NEXT_MEETING.id, 'Winter Night'))

    await saveTemplateAs('winter night', 'Update template')

    expect(selectRecords(store.getState(), 'template').map(({ blocks }) => blocks.length)).toEqual([
      6,
    ])
  })

  test('is renamed from its preview', async () => {
    store.dispatch(saveAsTemplate(MEETING.id, 'Winter Night'))
    await renderRoutes(store, { name: 'Tabs', params: { screen: 'Meetings' } })

    await tapTab('Templates')
    await tapButtons('Preview Winter Night', 'Rename')
    await fireEvent.changeText(screen.getByLabelText('Template name'), 'Snow Night')
    await tapButtons('Save')

    expect(selectRecords(store.getState(), 'template')).toMatchObject([{ title: 'Snow Night' }])
  })
})

test('a follower sees that nobody has the timer after its runner is demoted', async () => {
  const pack = await createPackFixture()
  const run = { ...buildRun(BLOCKS, new Date().toISOString()), runnerUserId: pack.parent.user.id }
  await pushRecords(pack.leader, [...PLAN_CHANGES, buildCreate('meetingRun', run)])
  store = await openMemberStore(pack, 'leader')

  await openScreen('LiveMeeting')

  expect(screen.getByText('Nobody has the timer')).toBeOnTheScreen()
})
