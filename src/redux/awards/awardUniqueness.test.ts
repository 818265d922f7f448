import * as fc from 'fast-check'

import { buildWolfYear } from '../../../dev/seeding/progress'
import { pushRecords } from '../../../dev/seeding/TestApi'
import { wrapUpMeeting } from '../../../test/support/progress'
import { openSyncedPack } from '../../../test/support/sync/openSyncedPack'
import { matchRecipients } from '../../domain/awards/matchRecipients'
import { planAwardImport } from '../../domain/awards/planAwardImport'
import { parseAwardCsv } from '../../domain/csv/parseAwardCsv'
import { resolveScoutRows } from '../../domain/scouts/roster'
import { selectDenDirectory } from '../dens/denSelectors'
import { selectRoster } from '../scouts/scoutSelectors'
import { addAward, importAwards } from './awardThunks'

const TODAY = '2027-01-22'
const SCOUT_INDEXES = [0, 1, 2, 3, 4, 5]

const stepArbitrary = fc.record({
  action: fc.constantFrom('enterAward', 'importAwards', 'syncChanges', 'wrapUp'),
  deviceIndex: fc.constantFrom(0, 1),
  isGiven: fc.boolean(),
  scoutIndexes: fc.subarray(SCOUT_INDEXES, { minLength: 1, maxLength: 3 }),
})

beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ['queueMicrotask'],
    advanceTimers: true,
    now: Date.parse(`${TODAY}T18:00:00Z`),
  }),
)

async function openTwoLeaders() {
  const { device, leader, openDevice } = await openSyncedPack([])
  const wolves = buildWolfYear(leader.membership.pack)
  await pushRecords(leader, wolves.changes)
  await device.syncChanges()
  return { devices: [device, await openDevice(leader)], wolves }
}

async function syncDevices([first, second]) {
  for (const device of [first, second, first]) {
    await device.syncChanges()
  }
}

/** Imports every row, as if the leader had checked those that the preview marks as duplicates. */
function importCouncilFire(store, meetingId, scouts) {
  const lines = scouts.map(
    ({ firstName, lastInitial }) => `${firstName} ${lastInitial},Council Fire (Wolf) Adventure`,
  )
  const state = store.getState()
  const rows = resolveScoutRows(
    parseAwardCsv(['Name,Award', ...lines].join('\n')),
    selectDenDirectory(state),
    TODAY,
  )
  const recipients = matchRecipients(rows, selectRoster(state, TODAY), [])
  store.dispatch(importAwards(meetingId, planAwardImport(recipients, [], meetingId)))
}

function runStep(
  device,
  { meeting, packNight, scouts: allScouts },
  { action, isGiven, scoutIndexes },
) {
  const scouts = scoutIndexes.map((index) => allScouts[index])
  const scoutIds = scouts.map(({ id }) => id)
  const meetingId = isGiven ? meeting.id : packNight.id
  const actions = {
    enterAward: () => device.store.dispatch(addAward(meetingId, 'council fire', scoutIds)),
    importAwards: () => importCouncilFire(device.store, meetingId, scouts),
    syncChanges: () => device.syncChanges(),
    wrapUp: () =>
      wrapUpMeeting(device.store, meeting.id, { absentScoutIds: scoutIds }, { isGiven, meetingId }),
  }
  return actions[action]()
}

test('any sequence of wrap-ups, entries and imports gives each scout the award once', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 4, maxLength: 10 }),
    async (steps) => {
      const { devices, wolves } = await openTwoLeaders()

      for (const step of steps) {
        await runStep(devices[step.deviceIndex], wolves, step)
      }
      await syncDevices(devices)
      importCouncilFire(devices[0].store, wolves.packNight.id, wolves.scouts)
      await syncDevices(devices)

      const recipientIds = devices[1].listRecords('awardItem').map(({ scoutId }) => scoutId)
      expect(recipientIds.sort()).toEqual(wolves.scouts.map(({ id }) => id).sort())
      expect(devices.flatMap(({ failures }) => failures)).toEqual([])
    },
  )

  await fc.assert(property, { numRuns: 30, seed: 1 })
}, 60_000)

test('of two offline wrap-ups, an absence takes precedence', async () => {
  const { devices, wolves } = await openTwoLeaders()

  wrapUpMeeting(devices[0].store, wolves.meeting.id, { absentScoutIds: [wolves.leo.id] })
  wrapUpMeeting(devices[1].store, wolves.meeting.id)
  await syncDevices(devices)

  const meeting = devices[1].listRecords('meeting').find(({ id }) => id === wolves.meeting.id)
  expect(meeting.absentScoutIds).toEqual([wolves.leo.id])
})

test('of two offline wrap-ups, a given award takes precedence and the first meeting stays', async () => {
  const { devices, wolves } = await openTwoLeaders()
  const { meeting, packNight, scouts } = wolves

  wrapUpMeeting(devices[0].store, meeting.id, {}, { meetingId: packNight.id })
  wrapUpMeeting(devices[1].store, meeting.id, {}, { isGiven: true, meetingId: meeting.id })
  await syncDevices(devices)

  expect(devices[0].listRecords('awardItem')).toMatchObject(
    scouts.map(() => ({ given: true, meetingId: packNight.id })),
  )
})
