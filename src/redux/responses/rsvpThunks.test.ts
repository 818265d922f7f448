import { buildEvent } from '../../../dev/seeding/records'
import { buildRsvpValues } from '../../../dev/seeding/responses'
import { interceptRequests, rejectWithTimeout } from '../../../test/support/interceptRequests'
import { createTestServices } from '../../../test/support/testServices'
import { openLeaderStore } from '../../../test/support/testStore'
import { buildCreate } from '../../domain/records/changes'
import { HOUR_MS } from '../../domain/time/localTime'
import type { Event } from '../../generated/api'
import { selectOwnRsvp } from '../feeds/feedSelectors'
import { selectActiveMembership } from '../packs/packSelectors'
import { membershipsReceived } from '../packs/packsSlice'
import { saveChanges } from '../planning/planningThunks'
import { sessionExpired } from '../session/sessionSlice'
import { syncPack } from '../sync/syncPack'
import { selectEventHeadcount, selectPackResponses, selectQueuedRsvps } from './responseSelectors'
import { responsesResource } from './responsesSlice'
import { saveRsvp, sendQueuedRsvps } from './rsvpThunks'

/** The event is still in the outbox. */
async function openStoreWithEvent(values: Partial<Event> = {}) {
  const { packId, store } = await openLeaderStore()
  await store.dispatch(responsesResource.refresh(packId))
  const event = buildEvent(values)
  store.dispatch(saveChanges([buildCreate('event', event)]))
  return { eventId: event.id, packId, store }
}

test('an answer to an unsent event is sent after the event', async () => {
  const { eventId, packId, store } = await openStoreWithEvent()

  store.dispatch(saveRsvp(eventId, buildRsvpValues()))
  await store.dispatch(sendQueuedRsvps())
  await store.dispatch(syncPack(packId))
  await store.dispatch(sendQueuedRsvps())

  expect(selectPackResponses(store.getState())?.rsvps).toMatchObject([{ eventId, answer: 'yes' }])
})

test('an answer stays queued and counted while the session is expired', async () => {
  const { eventId, packId, store } = await openStoreWithEvent()
  await store.dispatch(syncPack(packId))
  store.dispatch(sessionExpired())

  store.dispatch(saveRsvp(eventId, buildRsvpValues()))
  await store.dispatch(sendQueuedRsvps())

  expect(selectQueuedRsvps(store.getState())).toHaveLength(1)
  expect(selectEventHeadcount(store.getState(), eventId)?.total).toBe(5)
})

test('a rejected answer is withdrawn, and the reason is shown', async () => {
  const canceledAt = new Date().toISOString()
  const { eventId, packId, store } = await openStoreWithEvent({ canceledAt })
  await store.dispatch(syncPack(packId))

  store.dispatch(saveRsvp(eventId, buildRsvpValues()))
  await store.dispatch(sendQueuedRsvps())

  expect(selectOwnRsvp(store.getState(), eventId)).toBeUndefined()
  expect(store.getState().toast).toBe("Your answer wasn't saved. This event was canceled.")
})

test('an answer to a removed question is dropped without a message', async () => {
  const { eventId, packId, store } = await openStoreWithEvent({ question: '' })
  await store.dispatch(syncPack(packId))

  store.dispatch(saveRsvp(eventId, buildRsvpValues({ questionAnswer: 'Cheese' })))
  await store.dispatch(sendQueuedRsvps())

  expect(selectOwnRsvp(store.getState(), eventId)).toMatchObject({
    answer: 'yes',
    questionAnswer: '',
  })
  expect(store.getState().toast).toBeNull()
})

test("demotion clears other families' answers from the phone", async () => {
  const { store } = await openStoreWithEvent()
  const membership = selectActiveMembership(store.getState())!

  store.dispatch(membershipsReceived([{ ...membership, role: 'parent' }]))

  expect(selectPackResponses(store.getState())).toBeUndefined()
})

test('a queued answer follows its household into a merged one', async () => {
  const { eventId, packId, store } = await openStoreWithEvent()
  store.dispatch(saveRsvp(eventId, buildRsvpValues(), 'former'))

  const household = { id: 'merged', dens: null, memberNames: ['Dana Wu'], mergedIds: ['former'] }
  const responses = { ...selectPackResponses(store.getState()), households: [household] }
  store.dispatch(responsesResource.received({ packId, value: { responses } }))

  expect(selectEventHeadcount(store.getState(), eventId)?.householdCounts.yes).toBe(1)
})

test("a queued answer reports its age, whatever the phone's clock says", async () => {
  const services = createTestServices()
  const { httpAdapter, interceptor } = interceptRequests(services)
  const { store } = await openLeaderStore({ ...services, httpAdapter })
  const bodies: string[] = []
  interceptor.handleRequest = (config) => {
    if (config.url.endsWith('/rsvp')) {
      bodies.push(config.data)
    }
    return rejectWithTimeout(config)
  }
  const wrongTimeMs = Date.parse('2001-01-01T00:00:00Z')
  const clock = jest.spyOn(Date, 'now').mockReturnValue(wrongTimeMs)
  store.dispatch(saveRsvp(buildEvent().id, buildRsvpValues()))

  clock.mockReturnValue(wrongTimeMs + HOUR_MS)
  await store.dispatch(sendQueuedRsvps())
  clock.mockRestore()

  expect(JSON.parse(bodies.at(-1))).toMatchObject({ ageMs: HOUR_MS })
})
