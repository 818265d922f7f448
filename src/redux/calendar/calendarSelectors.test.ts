import { buildEvent, buildMeeting, getDateFromToday } from '../../../dev/seeding/records'
import { PACK_INPUT } from '../../../dev/seeding/TestApi'
import { buildCreate } from '../../domain/records/changes'
import type { Role } from '../../generated/api'
import { feedResource } from '../feeds/feedsSlice'
import { editMade } from '../planning/planningSlice'
import { rootReducer } from '../rootReducer'
import {
  selectCalendarEntries,
  selectDefaultCalendarFilter,
  selectLinkableEvents,
} from './calendarSelectors'

const PACK = { ...PACK_INPUT, id: 'pack' }
const INITIAL_STATE = rootReducer(undefined, { type: 'initialized' })

function buildMemberState(role: Role) {
  const membership = { id: 'member', dens: ['Wolf'], invite: null, pack: PACK, role }
  return {
    ...INITIAL_STATE,
    packs: { ...INITIAL_STATE.packs, activePackId: PACK.id, memberships: [membership] },
  }
}

test.each<[Role, string[]]>([
  ['parent', ['Wolf']],
  ['coleader', []],
])('the den filter of a %s starts as %j', (role, expectedDens) => {
  expect(selectDefaultCalendarFilter(buildMemberState(role)).dens).toEqual(expectedDens)
})

test("a parent's calendar lists a published meeting only if it has no event", () => {
  const linkedMeeting = { ...buildMeeting(), blocks: [] }
  const unlinkedMeeting = { ...buildMeeting(), blocks: [] }
  const event = { ...buildEvent(), publishedMeetingId: linkedMeeting.id }
  const cachedFeed = {
    etag: '',
    feed: { events: [event], meetings: [linkedMeeting, unlinkedMeeting], rsvps: [], sheets: [] },
  }

  const state = rootReducer(
    buildMemberState('parent'),
    feedResource.received({ packId: PACK.id, value: cachedFeed }),
  )

  expect(selectCalendarEntries(state).map(({ id }) => id)).toEqual([event.id, unlinkedMeeting.id])
})

test('an event that is canceled or has a meeting is not linkable', () => {
  const [freeEvent, plannedEvent] = [buildEvent(), buildEvent()]
  const changes = [
    buildCreate('event', freeEvent),
    buildCreate('event', plannedEvent),
    buildCreate('event', buildEvent({ canceledAt: new Date().toISOString() })),
    buildCreate('meeting', buildMeeting({ eventId: plannedEvent.id })),
  ]

  const state = rootReducer(INITIAL_STATE, editMade({ packId: null, changes }))

  expect(selectLinkableEvents(state, getDateFromToday(7), null)).toMatchObject([
    { id: freeEvent.id },
  ])
})
