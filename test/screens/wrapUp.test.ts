import { act, fireEvent, screen } from '@testing-library/react-native'

import { addAward } from '../../src/redux/awards/awardThunks'
import { selectOwnRun } from '../../src/redux/live/liveSelectors'
import { startMeeting } from '../../src/redux/live/liveThunks'
import { selectMeeting } from '../../src/redux/meetings/meetingSelectors'
import { openWolfStore, wrapUpMeeting } from '../support/progress'
import { renderRoutes } from './renderRoutes'

let wolves: Awaited<ReturnType<typeof openWolfStore>>

async function pressControl(role: 'button' | 'checkbox', name: RegExp | string) {
  await fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!)
  await act(() => jest.advanceTimersByTimeAsync(1000))
}

function openScreen(name: string, params: object = { meetingId: wolves.meeting.id }) {
  return renderRoutes(wolves.store, { name: 'Safety' }, { name, params })
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'], now: Date.parse('2027-01-22T18:00:00Z') })
  wolves = await openWolfStore()
})

test('Done adds the earned awards to the next pack night', async () => {
  await openScreen('MeetingSummary')

  await pressControl('checkbox', 'Leo B.')
  await pressControl('button', 'Done')

  expect(wolves.listAwards().map(({ meetingId }) => meetingId)).toEqual(
    Array(5).fill(wolves.packNight.id),
  )
})

test('awards that are handed out now are given at this meeting', async () => {
  await openScreen('MeetingSummary')

  await pressControl('button', /6 earned Council Fire/)
  await pressControl('button', /Hand out now/)
  await pressControl('button', 'Done')

  expect(wolves.listAwards()).toMatchObject(
    Array(6).fill({ given: true, meetingId: wolves.meeting.id }),
  )
})

test('leaving an edited wrap-up asks first', async () => {
  await openScreen('MeetingSummary')

  await pressControl('checkbox', 'Leo B.')
  await pressControl('button', 'Close')

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})

test('a correction offers to remove the award that is no longer earned', async () => {
  wrapUpMeeting(wolves.store, wolves.meeting.id, {}, { meetingId: wolves.packNight.id })
  await openScreen('MeetingSummary')

  await pressControl('checkbox', 'Leo B.')
  await pressControl('button', 'Done')
  await pressControl('button', 'Remove the award')

  expect(wolves.listAwards()).toHaveLength(5)
})

test('a requirement can be checked for the whole den', async () => {
  await openScreen('AdventureDetail', { adventureId: 'bobcat-wolf', denId: wolves.den.id })

  await pressControl('button', /Parent's Guide/)
  await pressControl('checkbox', 'Whole den')

  expect(
    wolves.getDenYear().scouts.filter(({ credits }) => credits.has('bobcat-wolf:7')),
  ).toHaveLength(6)
})

test('deleting a wrapped-up meeting warns of its progress first', async () => {
  await openScreen('MeetingEditor', { meetingId: wolves.firstMeeting.id })

  await pressControl('button', 'More actions')
  await pressControl('button', 'Delete meeting')

  expect(screen.getByText(/Attendance of 6 scouts\s4 finished requirements/)).toBeOnTheScreen()
  expect(selectMeeting(wolves.store.getState(), wolves.firstMeeting.id)).toBeDefined()
})

test('adding an award in a Wolf meeting suggests Wolf awards', async () => {
  await openScreen('AwardCreate')

  expect(screen.getByText('Paws on the Path')).toBeOnTheScreen()
  expect(screen.queryByText('Mountain Lion')).toBeNull()
})

test('the wrap-up marks the awards of those who came as given', async () => {
  const scoutIds = wolves.scouts.map(({ id }) => id)
  wolves.store.dispatch(addAward(wolves.meeting.id, 'Bobcat', scoutIds))
  await openScreen('MeetingSummary')

  await pressControl('checkbox', 'Leo B.')
  await pressControl('button', 'Mark 5 as given')

  expect(wolves.listAwards().filter(({ given }) => !given)).toMatchObject([
    { scoutId: wolves.leo.id },
  ])
})

test('Done stops a timer that was left running', async () => {
  wolves.store.dispatch(
    startMeeting(selectMeeting(wolves.store.getState(), wolves.meeting.id)!, {}),
  )
  jest.setSystemTime(Date.parse('2027-01-23T18:00:00Z'))
  await openScreen('MeetingSummary')

  await pressControl('button', 'Done')
  await pressControl('button', 'Finish meeting')

  expect(selectOwnRun(wolves.store.getState())).toBeUndefined()
  expect(wolves.listAwards()).toHaveLength(6)
})

describe('a make-up of a whole adventure', () => {
  beforeEach(async () => {
    for (const { id } of [wolves.firstMeeting, wolves.meeting]) {
      wrapUpMeeting(wolves.store, id, { absentScoutIds: [wolves.leo.id] })
    }
    await openScreen('DenMakeUps', { denId: wolves.den.id })
  })

  test('takes one check', async () => {
    await pressControl('checkbox', /^Council Fire/)

    expect(wolves.listAwards()).toMatchObject([{ award: 'Council Fire', scoutId: wolves.leo.id }])
  })

  test('expands to single requirements', async () => {
    await pressControl('button', 'Show the requirements of Council Fire')
    await pressControl('checkbox', /Council Fire 1$/)

    expect(screen.getByText('1 of 6 requirements made up')).toBeOnTheScreen()
  })
})
