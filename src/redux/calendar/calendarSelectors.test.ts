import { buildEvent, buildMeeting, getDateFromToday } from '../../../dev/seeding/records'
import { PACK_INPUT } from '../../../dev/seeding/TestApi'
import { buildCreate, buildDelete, buildUpdate, type Change } from '../../domain/records/changes'
import type { Role } from '../../generated/api'
import { editMade } from '../planning/planningSlice'
import { rootReducer } from '../rootReducer'
import {
  selectDefaultCalendarFilter,
  selectEventChoices,
  selectUnplannedEntries,
} from './calendarSelectors'

const PACK = { ...PACK_INPUT, id: 'pack' }
const INITIAL_STATE = rootReducer(undefined, { type: 'initialized' })

function buildMemberState(role: Role) {
  const membership = {
    id: 'member',
    dens: [{ denId: 'wolf', scoutCount: 1 }],
    ledDenIds: ['bear'],
    invite: null,
    pack: PACK,
    role,
  }
  return {
    ...INITIAL_STATE,
    packs: { ...INITIAL_STATE.packs, activePackId: PACK.id, memberships: [membership] },
  }
}

test.each<[Role, string[]]>([
  ['parent', ['wolf', 'bear']],
  ['coleader', ['bear']],
])('the den filter of a %s starts as %j', (role, expectedDens) => {
  expect(selectDefaultCalendarFilter(buildMemberState(role)).denIds).toEqual(expectedDens)
})

test('an event that is canceled or has a meeting is not offered for a plan', () => {
  const [freeEvent, plannedEvent] = [buildEvent(), buildEvent()]
  const changes = [
    buildCreate('event', freeEvent),
    buildCreate('event', plannedEvent),
    buildCreate('event', buildEvent({ canceledAt: new Date().toISOString() })),
    buildCreate('meeting', buildMeeting({ eventId: plannedEvent.id })),
  ]

  const state = rootReducer(INITIAL_STATE, editMade({ packId: null, changes }))

  expect(selectEventChoices(state, getDateFromToday(7), null)).toMatchObject([{ id: freeEvent.id }])
})

describe('the unplanned entries', () => {
  const freeEvent = buildEvent({ type: 'den_meeting' })
  const plannedEvent = buildEvent({ type: 'pack_night' })
  const meeting = buildMeeting({ eventId: plannedEvent.id })
  const creates = [
    buildCreate('event', freeEvent),
    buildCreate('event', plannedEvent),
    buildCreate('meeting', meeting),
  ]

  test.each<[string, Change, string[]]>([
    ['a new plan', buildCreate('meeting', buildMeeting({ eventId: freeEvent.id })), []],
    ['a deleted plan', buildDelete('meeting', meeting), [freeEvent.id, plannedEvent.id]],
    ['a moved plan', buildUpdate('meeting', meeting, { eventId: freeEvent.id }), [plannedEvent.id]],
    ['a cancellation', buildUpdate('event', freeEvent, { canceledAt: freeEvent.start }), []],
  ])('follow %s', (_name, change, expectedIds) => {
    const state = rootReducer(INITIAL_STATE, editMade({ packId: null, changes: creates }))
    selectUnplannedEntries(state, getDateFromToday(0))

    const editedState = rootReducer(state, editMade({ packId: null, changes: [change] }))

    const ids = selectUnplannedEntries(editedState, getDateFromToday(0)).map(({ id }) => id)
    expect(new Set(ids)).toEqual(new Set(expectedIds))
  })
})
