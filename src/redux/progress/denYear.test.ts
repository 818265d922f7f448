import { buildDen } from '../../../dev/seeding/dens'
import { buildPlanMeeting } from '../../../dev/seeding/progress'
import { openWolfStore, wrapUpMeeting } from '../../../test/support/progress'
import { listPlans } from '../../domain/adventures/adventurePlans'
import { getLatestDenYear } from '../../domain/dens/denYears'
import { buildCreate, buildUpdate } from '../../domain/records/changes'
import { addAward } from '../awards/awardThunks'
import { mergeDens } from '../dens/denThunks'
import { selectMeeting } from '../meetings/meetingSelectors'
import { selectDenYear } from './progressSelectors'
import { chooseElectives, markAdventuresFinished } from './progressThunks'

const TODAY = '2027-01-22'
let wolves

function getStatus(adventureId, denYear = wolves.getDenYear()) {
  return denYear.adventures.find(({ adventure }) => adventure.id === adventureId)?.status
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(`${TODAY}T18:00:00Z`) })
  wolves = await openWolfStore()
})

test('an adventure with no meeting needs a date', () => {
  expect(getStatus('footsteps')).toBe('undated')
})

test('an adventure is planned once a meeting has each remaining requirement', () => {
  expect(getStatus('council-fire')).toBe('planned')
})

test('an adventure is done once the den has finished its requirements', () => {
  wrapUpMeeting(wolves.store, wolves.meeting.id, { absentScoutIds: [wolves.leo.id] })

  expect(getStatus('council-fire')).toBe('done')
})

test('a requirement that a meeting left unfinished needs a date again', () => {
  wrapUpMeeting(wolves.store, wolves.meeting.id, { finishedRequirements: ['council-fire:2'] })

  expect(getStatus('council-fire')).toBe('undated')
})

test('a canceled meeting plans nothing', () => {
  const { event } = selectMeeting(wolves.store.getState(), wolves.meeting.id)

  wolves.saveChanges(buildUpdate('event', event, { canceledAt: new Date().toISOString() }))

  expect(getStatus('council-fire')).toBe('undated')
})

test("another den's meeting plans nothing for this den", () => {
  const den = buildDen('Wolf 7')
  const { changes } = buildPlanMeeting({
    date: TODAY,
    dens: [den],
    plan: listPlans('footsteps')[0],
  })

  wolves.saveChanges(buildCreate('den', den), ...changes)

  expect(getStatus('footsteps')).toBe('undated')
})

test("a whole-pack meeting plans the requirements of the den's rank", () => {
  wolves.saveChanges(
    ...buildPlanMeeting({ date: TODAY, dens: [], plan: listPlans('footsteps')[0] }).changes,
  )

  expect(getStatus('footsteps')).toBe('planned')
})

test('an adventure is done if most of the den has its award', () => {
  const scoutIds = wolves.scouts.slice(0, 4).map(({ id }) => id)

  wolves.store.dispatch(addAward(wolves.packNight.id, 'Archery', scoutIds))

  expect(getStatus('archery-wolf')).toBe('done')
})

test('a chosen elective needs a date', () => {
  wolves.store.dispatch(chooseElectives(wolves.den.id, ['germs-alive']))

  expect(getStatus('germs-alive')).toBe('undated')
})

test('a den with no roster can mark an adventure as finished', () => {
  const den = buildDen('Bear')
  wolves.saveChanges(buildCreate('den', den))

  wolves.store.dispatch(markAdventuresFinished(den.id, ['bobcat-bear'], TODAY))

  expect(selectDenYear(wolves.store.getState(), den.id, wolves.year).doneCount).toBe(1)
})

test('marking an adventure as finished credits all but its at-home requirements', () => {
  wolves.store.dispatch(markAdventuresFinished(wolves.den.id, ['bobcat-wolf'], TODAY))

  expect(wolves.getProgress().adventures.get('bobcat-wolf').finishedCount).toBe(6)
})

test('only two electives count toward the rank', () => {
  const electiveIds = ['germs-alive', 'paws-of-skill', 'cubs-who-care']

  wolves.store.dispatch(markAdventuresFinished(wolves.den.id, electiveIds, TODAY))

  expect(wolves.getDenYear().doneCount).toBe(2)
})

test("an earlier year has that year's rank and none of this year's meetings", () => {
  expect(wolves.getDenYear(wolves.year - 1)).toMatchObject({ meetings: [], rank: 'tiger' })
})

test('a merged den shows the den that it joined, with its progress', () => {
  const den = buildDen('Wolf 7')
  wolves.saveChanges(buildCreate('den', den))
  wrapUpMeeting(wolves.store, wolves.meeting.id)

  wolves.store.dispatch(mergeDens(wolves.den.id, den.id))

  expect(wolves.getDenYear()).toMatchObject({ den, doneCount: 1, scoutCount: 6 })
})

test('a den that has ended opens on its last year', () => {
  expect(getLatestDenYear({ ...wolves.den, crossedOverOn: '2027-02-20' }, '2029-10-01', 6)).toBe(
    2026,
  )
})
