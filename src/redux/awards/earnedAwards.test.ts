import { buildPlanMeeting } from '../../../dev/seeding/progress'
import { buildAwardItem } from '../../../dev/seeding/records'
import { openWolfStore, wrapUpMeeting } from '../../../test/support/progress'
import { listPlans } from '../../domain/adventures/adventurePlans'
import { matchRecipients } from '../../domain/awards/matchRecipients'
import { planAwardImport } from '../../domain/awards/planAwardImport'
import { parseAwardCsv } from '../../domain/csv/parseAwardCsv'
import { identifyAward } from '../../domain/progress/awardIdentity'
import { listDueAwards, listUnearnedAwards } from '../../domain/progress/completions'
import { matchImportedAdventures } from '../../domain/progress/importedAdventures'
import { hasCompleted } from '../../domain/progress/scoutProgress'
import { buildCreate } from '../../domain/records/changes'
import { resolveScoutRows } from '../../domain/scouts/roster'
import { selectMeeting } from '../meetings/meetingSelectors'
import { selectProgressSource } from '../progress/progressSelectors'
import { selectRoster } from '../scouts/scoutSelectors'
import { moveAwards } from './awardMoves'
import { addAward, importAwards, renameAward } from './awardThunks'
import { confirmAwards } from './earnedAwardThunks'

const REQUIRED_NAMES = [
  'Bobcat',
  'Paws on the Path',
  'Running With the Pack',
  'Council Fire',
  'Safety in Numbers',
  'Footsteps',
]
const TODAY = '2027-01-22'
const WOLF_GRADE = 2
let wolves

function addLeoAwards(names, meetingId = wolves.packNight.id) {
  names.forEach((name) => wolves.store.dispatch(addAward(meetingId, name, [wolves.leo.id])))
}

function previewLeoImport(names) {
  const state = wolves.store.getState()
  const source = selectProgressSource(state)
  const text = ['Name,Award', ...names.map((name) => `Leo B,${name}`)].join('\n')
  const rows = resolveScoutRows(parseAwardCsv(text), source.directory, TODAY)
  const recipients = matchRecipients(rows, selectRoster(state, TODAY), [])
  const awards = planAwardImport(recipients, wolves.listAwards(), wolves.packNight.id)
  return matchImportedAdventures(source, awards, TODAY)
}

/** Wraps up with everyone present, then corrects Leo to absent. */
function correctAttendance({ isGiven }) {
  wrapUpMeeting(wolves.store, wolves.meeting.id, {}, { isGiven, meetingId: wolves.packNight.id })
  return wrapUpMeeting(wolves.store, wolves.meeting.id, { absentScoutIds: [wolves.leo.id] })
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(`${TODAY}T18:00:00Z`) })
  wolves = await openWolfStore()
})

test.each([
  ['Bobcat', 'bobcat-wolf'],
  ['Bobcat (Tiger) Adventure', 'bobcat-tiger'],
  ['council fire loop', 'council-fire'],
  ['Team Tiger', 'team-tiger'],
  ['BB', 'bb-wolf'],
  ['Wolf Rank', 'badge-wolf'],
  ['Swimming', undefined],
  ['Recruiter Strip', undefined],
])('for a Wolf, the award "%s" is %s', (award, expectedId) => {
  expect(identifyAward({ award }, WOLF_GRADE)?.id).toBe(expectedId)
})

test('an entered award completes its adventure', () => {
  addLeoAwards(['Footsteps'])

  expect(hasCompleted(wolves.getProgress(), 'footsteps')).toBe(true)
})

test('a version 1 award, which has no adventureId, completes its adventure', () => {
  const award = buildAwardItem({
    award: 'Bobcat',
    meetingId: wolves.meeting.id,
    scoutId: wolves.leo.id,
  })

  wolves.saveChanges(buildCreate('awardItem', award))

  expect(hasCompleted(wolves.getProgress(), 'bobcat-wolf')).toBe(true)
})

test('an award that another meeting lists is not added again', () => {
  addLeoAwards(['Bobcat'], wolves.firstMeeting.id)
  addLeoAwards(['bobcat badge'])

  expect(wolves.listAwards()).toMatchObject([{ meetingId: wolves.firstMeeting.id }])
})

test('Bobcat is earned again in the next year', () => {
  const next = buildPlanMeeting({ date: '2027-06-10', dens: [], plan: listPlans('bobcat-bear')[0] })
  wolves.saveChanges(...next.changes)

  addLeoAwards(['Bobcat'])
  addLeoAwards(['Bobcat'], next.meeting.id)

  expect(wolves.listAwards()).toHaveLength(2)
})

test('an import keeps the Bobcats of two ranks apart', () => {
  const awards = previewLeoImport(['Bobcat (Tiger)', 'Bobcat (Wolf)'])

  wolves.store.dispatch(importAwards(wolves.packNight.id, awards))

  expect(
    wolves
      .listAwards()
      .map(({ adventureId }) => adventureId)
      .sort(),
  ).toEqual(['bobcat-tiger', 'bobcat-wolf'])
})

test("an import does not take last year's Bobcat for a duplicate", () => {
  addLeoAwards(['Bobcat (Tiger)'], wolves.firstMeeting.id)

  expect(previewLeoImport(['Bobcat'])).toMatchObject([{ existingMeetingId: undefined }])
})

test('an import cannot add an adventure that another meeting lists', () => {
  addLeoAwards(['Bobcat'], wolves.firstMeeting.id)

  expect(previewLeoImport(['Bobcat (Wolf)'])).toMatchObject([{ isImportable: false }])
})

test("moving last year's Bobcat beside this year's keeps both", () => {
  addLeoAwards(['Bobcat (Tiger)'], wolves.firstMeeting.id)
  const movedAwards = wolves.listAwards()
  addLeoAwards(['Bobcat'])
  const [source, target] = [wolves.firstMeeting, wolves.packNight].map(({ id }) =>
    selectMeeting(wolves.store.getState(), id),
  )

  wolves.store.dispatch(moveAwards(movedAwards, source, target))

  expect(wolves.listAwards()).toHaveLength(2)
})

test('the required adventures and two electives, one at a range, offer the badge', () => {
  addLeoAwards([...REQUIRED_NAMES, 'Race Time', 'Archery'])

  expect(listDueAwards([wolves.getProgress()])).toMatchObject([
    { adventure: { name: 'Wolf Badge' } },
  ])
})

test('a third elective does not replace a required adventure', () => {
  addLeoAwards([...REQUIRED_NAMES.slice(1), 'Race Time', 'Archery', 'BB'])

  expect(listDueAwards([wolves.getProgress()])).toEqual([])
})

test('a correction leaves a pending award unearned', () => {
  expect(correctAttendance({ isGiven: false }).unearnedAwards).toMatchObject([
    { scout: wolves.leo },
  ])
})

test('a correction does not question an award that was handed out', () => {
  expect(correctAttendance({ isGiven: true }).unearnedAwards).toEqual([])
})

test('an unearned award that a leader keeps counts as earned', () => {
  const { unearnedAwards } = correctAttendance({ isGiven: false })

  wolves.store.dispatch(confirmAwards(unearnedAwards.map(({ award }) => award)))

  expect(listUnearnedAwards([wolves.getProgress()])).toEqual([])
})

test('renaming an award moves the completion to the other adventure', () => {
  addLeoAwards(['Bobcat'])

  wolves.store.dispatch(renameAward(wolves.listAwards()[0], 'Footsteps'))

  expect(wolves.listAwards()).toMatchObject([{ adventureId: 'footsteps', award: 'Footsteps' }])
})

test('an award cannot be renamed to one that the scout has', () => {
  addLeoAwards(['Bobcat'])
  const [bobcat] = wolves.listAwards()
  addLeoAwards(['Footsteps'])

  expect(wolves.store.dispatch(renameAward(bobcat, 'Footsteps'))).toBe(false)
})
