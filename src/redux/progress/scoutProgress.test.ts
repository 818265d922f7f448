import { buildDen } from '../../../dev/seeding/dens'
import { buildPlanMeeting } from '../../../dev/seeding/progress'
import { buildScout } from '../../../dev/seeding/records'
import { openWolfStore, wrapUpMeeting } from '../../../test/support/progress'
import { listPlans } from '../../domain/adventures/adventurePlans'
import { listCompletions } from '../../domain/progress/completions'
import { listDenOpenWork } from '../../domain/progress/makeUps'
import { resolveRequirements } from '../../domain/progress/requirements'
import { hasCompleted } from '../../domain/progress/scoutProgress'
import { buildCreate, buildDelete, buildUpdate } from '../../domain/records/changes'
import { setScoutsArchived } from '../scouts/scoutThunks'
import { removeCredits, setEnteredInScoutbook } from './progressThunks'

let wolves

function addWrappedMeeting(
  adventureId,
  { date = '2027-01-07', dens = [wolves.den], scouts = wolves.scouts } = {},
) {
  const { changes } = buildPlanMeeting({
    attendance: { scouts },
    date,
    dens,
    plan: listPlans(adventureId)[0],
  })
  wolves.saveChanges(...changes)
}

function listMakeUps() {
  return listDenOpenWork(wolves.getDenYear()).makeUps.map(({ missed, scout }) => [
    scout.firstName,
    missed.map(({ number }) => number),
  ])
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-22T18:00:00Z') })
  wolves = await openWolfStore()
})

test('an adventure is completed on the date of its last requirement', () => {
  wrapUpMeeting(wolves.store, wolves.meeting.id, { absentScoutIds: [wolves.leo.id] })

  wolves.creditLeo('council-fire:2', 'council-fire:6')

  expect(wolves.getProgress().adventures.get('council-fire').completedOn).toBe('2027-01-22')
})

test('an absent scout has a make-up for what the meeting finished', () => {
  wrapUpMeeting(wolves.store, wolves.meeting.id, { absentScoutIds: [wolves.leo.id] })

  expect(listMakeUps()).toEqual([['Leo', [2, 6]]])
})

test('a late joiner has a make-up for what the den finished earlier', () => {
  wolves.saveChanges(buildCreate('scout', buildScout({ denId: wolves.den.id, firstName: 'Zoe' })))

  expect(listMakeUps()).toEqual([['Zoe', [1, 3, 4, 5]]])
})

test('correcting attendance removes the credit', () => {
  wrapUpMeeting(wolves.store, wolves.firstMeeting.id, { absentScoutIds: [wolves.leo.id] })

  expect(wolves.getProgress().credits.size).toBe(0)
})

test('deleting a meeting removes its credit', () => {
  wolves.saveChanges(buildDelete('meeting', wolves.firstMeeting))

  expect(wolves.getProgress().credits.size).toBe(0)
})

test('an at-home requirement stays open after the meeting', () => {
  addWrappedMeeting('bobcat-wolf')

  expect(listDenOpenWork(wolves.getDenYear()).atHome).toMatchObject([{ id: 'bobcat-wolf:7' }])
  expect(hasCompleted(wolves.getProgress(), 'bobcat-wolf')).toBe(false)
})

test('checking the at-home requirement completes the adventure for that scout only', () => {
  addWrappedMeeting('bobcat-wolf')

  wolves.creditLeo('bobcat-wolf:7')

  expect(listCompletions(wolves.getDenYear().scouts)).toMatchObject([{ scout: wolves.leo }])
})

test('unchecking a requirement removes its credit', () => {
  wolves.creditLeo('bobcat-wolf:7')

  wolves.store.dispatch(removeCredits([wolves.leo.id], resolveRequirements(['bobcat-wolf:7'])))

  expect(wolves.getProgress().credits.has('bobcat-wolf:7')).toBe(false)
})

test.each(['Tiger', 'Bear'])('a %s at a shared meeting gets no Wolf credit', (name) => {
  const den = buildDen(name)
  const visitor = buildScout({ denId: den.id })
  wolves.saveChanges(buildCreate('den', den), buildCreate('scout', visitor))

  addWrappedMeeting('finding-your-way', { dens: [wolves.den, den], scouts: [wolves.leo, visitor] })

  expect(wolves.getProgress(visitor).credits.size).toBe(0)
})

test("a meeting after the den has moved up credits last year's rank", () => {
  addWrappedMeeting('finding-your-way', { date: '2027-06-10' })

  expect(hasCompleted(wolves.getProgress(), 'finding-your-way')).toBe(true)
})

test("the den's year has the scout's own progress, next year's meetings included", () => {
  addWrappedMeeting('finding-your-way', { date: '2027-06-10' })

  expect(wolves.getDenYear().scouts).toContainEqual(wolves.getProgress())
})

test('progress follows a scout to another den', () => {
  const den = buildDen('Wolf 7')

  wolves.saveChanges(buildCreate('den', den), buildUpdate('scout', wolves.leo, { denId: den.id }))

  expect(wolves.getProgress().credits.size).toBe(4)
})

test('a completion is marked as entered for one scout at a time', () => {
  wrapUpMeeting(wolves.store, wolves.meeting.id)

  wolves.store.dispatch(setEnteredInScoutbook(listCompletions([wolves.getProgress()]), true))

  const entered = listCompletions(wolves.getDenYear().scouts).filter(({ isEntered }) => isEntered)
  expect(entered).toMatchObject([{ scout: wolves.leo }])
})

test('an archived scout is not expected at a later meeting', () => {
  wolves.store.dispatch(setScoutsArchived([wolves.leo], '2027-01-10'))

  expect(wrapUpMeeting(wolves.store, wolves.meeting.id).scouts).toHaveLength(5)
})

test('an archived scout leaves the den and keeps the awards', () => {
  wrapUpMeeting(wolves.store, wolves.meeting.id, {}, { meetingId: wolves.packNight.id })

  wolves.store.dispatch(setScoutsArchived([wolves.leo], '2027-01-22'))

  expect(wolves.getDenYear().scoutCount).toBe(5)
  expect(wolves.listAwards()).toHaveLength(6)
})
