import {
  buildEvent,
  buildMeeting,
  buildScout,
  getDateFromToday,
} from '../../../dev/seeding/records'
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage'
import { flushStore } from '../../../test/support/flushStore'
import { buildPurchaseOrder, LAST_NAMES } from '../../../test/support/purchaseOrder'
import { createTestServices } from '../../../test/support/testServices'
import { openTestStore } from '../../../test/support/testStore'
import { matchRecipients } from '../../domain/awards/matchRecipients'
import { planAwardImport } from '../../domain/awards/planAwardImport'
import { parseAwardCsv } from '../../domain/csv/parseAwardCsv'
import { parseRosterCsv } from '../../domain/csv/parseRosterCsv'
import { buildCreate } from '../../domain/records/changes'
import { resolveScoutRows } from '../../domain/scouts/roster'
import { selectDenDirectory } from '../dens/denSelectors'
import { saveChanges } from '../planning/planningThunks'
import { selectRoster, selectScouts } from '../scouts/scoutSelectors'
import { addScouts } from '../scouts/scoutThunks'
import { moveAwards } from './awardMoves'
import { selectAwardsNearDate, selectMeetingAwards, selectPendingAwards } from './awardSelectors'
import { selectCarryOverTargets } from './awardTargets'
import { addAward, importAwards, setAwardsGiven } from './awardThunks'

const meeting = buildMeeting()
const nextMeeting = buildMeeting({ date: getDateFromToday(35) })
let storage
let store

function importCsv(text, { date, id } = meeting) {
  const existing = selectAwardsNearDate(store.getState(), date)
  const rows = resolveScoutRows(parseAwardCsv(text), selectDenDirectory(store.getState()), date)
  const recipients = matchRecipients(rows, selectRoster(store.getState(), date), existing)
  const awards = planAwardImport(recipients, existing, id).filter((item) => !item.existingMeetingId)
  store.dispatch(importAwards(id, awards))
  return recipients
}

function listAwards({ id } = meeting) {
  return selectMeetingAwards(store.getState(), id)
}

beforeEach(async () => {
  jest.useFakeTimers()
  storage = createMemoryStorage()
  store = await openTestStore(createTestServices({ storage }))
  store.dispatch(
    saveChanges([buildCreate('meeting', meeting), buildCreate('meeting', nextMeeting)]),
  )
})

test.each([
  ['an award', importCsv],
  ['a roster', (text) => store.dispatch(addScouts(parseRosterCsv(text)))],
])('stored state holds no last name after %s import', async (_description, importText) => {
  importText(buildPurchaseOrder(55))
  await flushStore(store)

  const storedText = [...storage.values.values()].join()
  expect(storedText).toContain('Diego')
  expect(storedText).not.toMatch(new RegExp(LAST_NAMES.join('|'), 'i'))
})

test('a re-import adds only the new awards', () => {
  importCsv(buildPurchaseOrder(80))
  importCsv(buildPurchaseOrder(82))

  expect(listAwards()).toHaveLength(82)
})

test('a re-import matches two scouts with the same name by their awards', () => {
  const text = 'Name,Award\nLiam Tarn,Bobcat\nLiam Thorn,Bobcat\nLiam Thorn,Footsteps'
  importCsv(text)

  const matches = importCsv(text).map(({ match }) => match)

  expect(new Set(matches)).toEqual(new Set(selectScouts(store.getState())))
  expect(listAwards()).toHaveLength(3)
})

test('an import past the award limit saves nothing and names the limit', () => {
  importCsv(buildPurchaseOrder(500))
  importCsv('Name,Award\nZed Q,Bobcat')

  expect(listAwards()).toHaveLength(500)
  expect(store.getState().toast).toContain('up to 500 awards')
})

test('an import past the scout limit saves nothing and names the limit', () => {
  store.dispatch(addScouts(Array.from({ length: 500 }, () => buildScout())))
  importCsv('Name,Award\nZed Q,Bobcat')

  expect(listAwards()).toEqual([])
  expect(store.getState().toast).toContain('up to 500 scouts')
})

test('adding an award skips a scout who already has it', () => {
  importCsv(buildPurchaseOrder(1))

  store.dispatch(addAward(meeting.id, 'bobcat', [listAwards()[0].scoutId]))

  expect(listAwards()).toHaveLength(1)
})

function carryOverAwards() {
  const awards = selectPendingAwards(store.getState(), meeting.id)
  store.dispatch(moveAwards(awards, meeting, nextMeeting))
}

test('carrying over moves only the pending awards', () => {
  importCsv(buildPurchaseOrder(2))
  const [given, pending] = listAwards()
  store.dispatch(setAwardsGiven([given.id], true))

  carryOverAwards()

  expect(listAwards(nextMeeting)).toMatchObject([{ id: pending.id, carriedFromDate: meeting.date }])
})

test('carrying over does not duplicate an award of the target', () => {
  importCsv(buildPurchaseOrder(1))
  store.dispatch(addAward(nextMeeting.id, 'Bobcat', [listAwards()[0].scoutId]))

  carryOverAwards()

  expect([...listAwards(), ...listAwards(nextMeeting)]).toHaveLength(1)
})

test('a re-import does not restore awards that were carried over', () => {
  importCsv(buildPurchaseOrder(2))
  carryOverAwards()

  importCsv(buildPurchaseOrder(2))

  expect(listAwards()).toEqual([])
})

test('the default carry-over target is not the meeting of another den', () => {
  const event = buildEvent({ denIds: ['bear'] })
  const denMeeting = buildMeeting({ eventId: event.id })
  store.dispatch(saveChanges([buildCreate('event', event), buildCreate('meeting', denMeeting)]))
  importCsv('Name,Den,Award\nAva R,Wolf,Bobcat')

  const targets = selectCarryOverTargets(store.getState(), meeting, meeting.date)

  expect(targets.map(({ record }) => record)).toEqual([nextMeeting, denMeeting])
})
